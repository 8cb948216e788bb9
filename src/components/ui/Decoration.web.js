/**
 * `inert` also takes its unlabelled tab stops out of the keyboard's way.
 * @type {typeof import('./Decoration').Decoration}
 */
export const Decoration = ({ children }) => (
  <div inert aria-hidden style={{ display: 'flex', flexDirection: 'column' }}>
    {children}
  </div>
);
