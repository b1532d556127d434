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

function onPhone(platform) {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    const scripts = '\\.[jt]sx?$';
    const [transformer, options] = transform[scripts];
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/test/screens'],
        setupFiles: ['<rootDir>/test/screens/nativeModules.ts'],
        transform: {
            [scripts]: [transformer, { ...options, configFile: './mobile/babel.config.js' }],
        },
        transformIgnorePatterns: [
            '/node_modules/(?!@?react-native|@?expo|standard-navigation|@shopify|uuid)',
        ],
    };
}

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
        onPhone('ios'),
        onPhone('android'),
    ],
};
