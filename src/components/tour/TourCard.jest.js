import { render, screen } from '@testing-library/react-native';
import { i18n } from '../../services/translation.js';
import TourCard from './TourCard.js';
import { TOUR_STEPS } from './tourSteps.js';

jest.mock('../../services/pluginHost', () => ({ pluginHost: {} }));

test.each(['en', 'es'])(
  'in a plug-in, no step sends you to MIDI settings (%s)',
  async (language) => {
    await i18n.changeLanguage(language);
    TOUR_STEPS.forEach((_, index) => {
      render(<TourCard index={index} />);
      expect(screen.queryByText(/(Settings|Ajustes).*MIDI|tour\.steps/)).toBeNull();
    });
    expect(screen.getByText(/Settings|Ajustes/)).toBeTruthy();
  }
);
