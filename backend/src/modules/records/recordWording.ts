import type {
    Action,
    Locale,
    RequestStatus,
    SignatureMethod,
    SkipReason,
    StepMode,
} from '@nodmark/core';

type Label =
    | 'title'
    | 'serialNo'
    | 'organisation'
    | 'applicant'
    | 'submitted'
    | 'finished'
    | 'version'
    | 'form'
    | 'approvals'
    | 'history'
    | 'notReached'
    | 'ownRequest'
    | 'inPlaceOf'
    | 'passwordConfirmed'
    | 'seal'
    | 'sealed'
    | 'verified'
    | 'fingerprint'
    | 'page';

/** `{{…}}` marks what `fillMessage` fills in. */
export interface RecordWording extends Record<Label, string> {
    status: Record<RequestStatus, string>;
    mode: Record<StepMode, string>;
    skipped: Record<SkipReason, string>;
    method: Record<SignatureMethod, string>;
    action: Record<Action, string>;
}

export const RECORD_WORDING: Record<Locale, RecordWording> = {
    en: {
        title: 'Approval record',
        serialNo: 'Serial number',
        organisation: 'Organisation',
        applicant: 'Applicant',
        submitted: 'Submitted',
        finished: 'Finished',
        version: 'Form version',
        form: 'FORM',
        approvals: 'APPROVALS',
        history: 'HISTORY',
        notReached: 'Not reached',
        ownRequest: 'Own request',
        inPlaceOf: 'In place of {{name}}',
        passwordConfirmed: 'password confirmed',
        seal: 'SEAL',
        sealed: "Made on {{time}} and sealed with the server's key, so that PDF tools detect any change.",
        verified:
            'Every signature matched the stored request and files at that time. The seals are attached as seals.json.',
        fingerprint: 'Key fingerprint',
        page: 'Page {{page}} of {{pages}}',
        status: {
            in_progress: 'In progress',
            approved: 'Approved',
            rejected: 'Rejected',
            withdrawn: 'Withdrawn',
        },
        mode: { any: 'Any one of {{count}}', all: 'All {{count}}' },
        skipped: {
            other_approved: 'Not needed: {{name}} approved',
            other_rejected: 'Not needed: {{name}} rejected',
            withdrawn: 'Not needed: {{name}} withdrew',
            stepped_aside: 'Left it to the others',
            replaced: 'Taken off the step by {{name}}',
            deactivated: 'Deactivated by {{name}}',
        },
        method: { drawn: 'Drawn signature', typed: 'Typed signature', saved: 'Saved signature' },
        action: {
            submitted: '{{actor}} submitted the request',
            approved: '{{actor}} approved at {{step}}',
            rejected: '{{actor}} rejected at {{step}}',
            withdrawn: '{{actor}} withdrew the request',
            taken: '{{actor}} took on {{step}}',
            released: '{{actor}} released {{step}}',
            stepped_aside: '{{actor}} left {{step}} to the others',
            reminded: '{{actor}} sent a reminder',
            added: '{{actor}} added {{newcomer}} to {{step}}: {{comment}}',
            replaced: '{{actor}} replaced {{leaver}} with {{newcomer}} at {{step}}: {{comment}}',
            deactivated: '{{actor}} deactivated {{leaver}}',
        },
    },
    zh: {
        title: '审批记录',
        serialNo: '编号',
        organisation: '组织',
        applicant: '申请人',
        submitted: '提交时间',
        finished: '结束时间',
        version: '表单版本',
        form: '表单',
        approvals: '审批',
        history: '操作记录',
        notReached: '未到达',
        ownRequest: '本人的申请',
        inPlaceOf: '接替{{name}}',
        passwordConfirmed: '已验证密码',
        seal: '封存',
        sealed: '本记录生成于 {{time}}，已用服务器密钥封存，任何改动都会被 PDF 工具发现。',
        verified: '生成时，所有签名均与所存的申请和文件一致。封存数据见附件 seals.json。',
        fingerprint: '密钥指纹',
        page: '第 {{page}} 页，共 {{pages}} 页',
        status: {
            in_progress: '审批中',
            approved: '已通过',
            rejected: '已驳回',
            withdrawn: '已撤回',
        },
        mode: { any: '{{count}} 人中任意一人', all: '全部 {{count}} 人' },
        skipped: {
            other_approved: '无需处理：{{name}}已同意',
            other_rejected: '无需处理：{{name}}已驳回',
            withdrawn: '无需处理：{{name}}已撤回',
            stepped_aside: '已交由其他人处理',
            replaced: '已被{{name}}移出此步骤',
            deactivated: '已被{{name}}停用',
        },
        method: { drawn: '手写签名', typed: '键入签名', saved: '已保存的签名' },
        action: {
            submitted: '{{actor}}提交了申请',
            approved: '{{actor}}在“{{step}}”同意',
            rejected: '{{actor}}在“{{step}}”驳回',
            withdrawn: '{{actor}}撤回了申请',
            taken: '{{actor}}认领了“{{step}}”',
            released: '{{actor}}取消认领“{{step}}”',
            stepped_aside: '{{actor}}将“{{step}}”交由其他人处理',
            reminded: '{{actor}}发送了催办',
            added: '{{actor}}将{{newcomer}}加入“{{step}}”：{{comment}}',
            replaced: '{{actor}}在“{{step}}”将{{leaver}}更换为{{newcomer}}：{{comment}}',
            deactivated: '{{actor}}停用了{{leaver}}',
        },
    },
};
