import { memo } from 'react';

/**
 * `memo` that keeps a field's type parameters. A form is drawn again as soon as it is ready and at
 * each change of its state, while a field hears of its own value and error through `useController`.
 */
export const memoField = memo as <Field>(field: Field) => Field;
