import type english from '../en/competitors';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
