import fc from 'fast-check';

fc.configureGlobal({ seed: 530, numRuns: 200 });
