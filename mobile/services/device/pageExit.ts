/**
 * Holds the ways out of a page that the router never sees: a browser's Back button and closing its
 * tab. `onBack` gets a function that lets the Back go through. A phone has neither.
 */
export const holdPageExit: (onBack: (proceed: () => void) => void) => () => void = () => () => {}
