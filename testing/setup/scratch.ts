import { removeScratchFolders } from '@testing/scratch';

afterAll(removeScratchFolders);
