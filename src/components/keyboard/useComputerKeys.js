/** Only the web build is played from a computer keyboard. */
export default function useComputerKeys() {}
