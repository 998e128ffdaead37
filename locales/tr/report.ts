import type english from '../en/report';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
