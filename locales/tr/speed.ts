import type english from '../en/speed';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
