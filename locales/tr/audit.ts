import type english from '../en/audit';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
