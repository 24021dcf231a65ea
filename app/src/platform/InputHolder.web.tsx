import type * as Phone from './InputHolder';

// At each keystroke a browser lays out the whole page if the input is a flex item, and its autofill reads every input
// that shares the input's form, or its lack of one.
export const InputHolder: typeof Phone.InputHolder = function InputHolder({ children }) {
  return (
    <form noValidate onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
};
