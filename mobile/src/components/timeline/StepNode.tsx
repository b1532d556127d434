import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Column, layout, Row } from '../common/Layout';
import { Text } from '../common/Text';

const NODES = {
    done: { color: colors.approve, icon: 'checkmark' },
    current: { color: colors.action, icon: 'ellipsis-horizontal' },
    rejected: { color: colors.reject, icon: 'close' },
    withdrawn: { color: tones.quiet.color, icon: 'arrow-undo' },
    ahead: null,
} as const;

export type NodeState = keyof typeof NODES;

interface Props {
    state: NodeState;
    title: string;
    facts: string[];
    /** The condition that put this step on the path. */
    condition?: string | null;
    isLast?: boolean;
    children?: ReactNode;
}

/** One stop on the timeline's rail. */
export function StepNode({
    state,
    title,
    facts,
    condition,
    isLast,
    children,
}: Props): ReactElement {
    const { t } = useTranslation();
    const node = NODES[state];
    return (
        <View role="listitem" aria-label={title} style={styles.step}>
            <View style={styles.rail}>
                <View
                    role="img"
                    aria-label={t(`timeline.state.${state}`)}
                    style={[
                        layout.centered,
                        styles.node,
                        node && { borderColor: node.color, backgroundColor: node.color },
                    ]}
                >
                    {node && <Icon name={node.icon} size={14} color={colors.onNavy} />}
                </View>
                {!isLast && <View style={[styles.line, state === 'done' && styles.passed]} />}
            </View>
            <Column fill gap={6} style={!isLast && styles.spaced}>
                {condition ? (
                    <Row top gap={6} style={styles.rule}>
                        <Icon name="git-branch-outline" size={16} color={colors.action} />
                        <Text variant="caption" color={colors.action}>
                            {t('rule.when', { condition })}
                        </Text>
                    </Row>
                ) : null}
                <Column gap={10} style={condition ? styles.branch : null}>
                    <Column gap={0}>
                        <Text variant="strong">{title}</Text>
                        <Text variant="caption" muted>
                            {facts.join(' · ')}
                        </Text>
                    </Column>
                    {children}
                </Column>
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', gap: 12 },
    rail: { alignItems: 'center' },
    node: {
        width: 24,
        height: 24,
        borderWidth: 2,
        borderRadius: 12,
        borderColor: colors.inputBorder,
    },
    line: { flex: 1, width: 2, backgroundColor: colors.rule },
    passed: { backgroundColor: colors.approve },
    spaced: { paddingBottom: 20 },
    rule: { paddingTop: 3 },
    branch: { marginLeft: 7, paddingLeft: 13, borderLeftWidth: 2, borderColor: tones.active.tint },
});
