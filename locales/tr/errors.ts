import type english from '../en/errors';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
