import type english from '../en/keywords';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
