import type english from '../en/common';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
