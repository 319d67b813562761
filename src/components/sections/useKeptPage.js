import { useInterfaceStore } from '../../store/interfaceStore.js';

/** Like `useState`, for a view's tab or page, which is still there when the view is next opened. */
export default function useKeptPage(name, firstPage) {
  const page = useInterfaceStore((state) => state.pages[name] ?? firstPage);
  const showPage = (next) =>
    useInterfaceStore.setState(({ pages }) => ({ pages: { ...pages, [name]: next } }));
  return [page, showPage];
}
