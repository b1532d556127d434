const onNode = {
    testEnvironment: 'node',
    transform: {
        '\\.ts$': [
            'babel-jest',
            {
                presets: ['@babel/preset-typescript'],
                plugins: ['@babel/plugin-transform-modules-commonjs'],
            },
        ],
    },
};

module.exports = {
    testTimeout: 120_000,
    // Each worker may start servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    projects: [
        { ...onNode, displayName: 'rules', roots: ['<rootDir>/core/test'] },
        {
            ...onNode,
            displayName: 'api',
            roots: ['<rootDir>/test/api'],
            globalSetup: '<rootDir>/test/api/globalSetup.ts',
            globalTeardown: '<rootDir>/test/api/globalTeardown.ts',
        },
    ],
};
