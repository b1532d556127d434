import type { Locale, NotificationKind, RequestStatus } from '@nodmark/core';
import type { Mail } from '../../services/mailer';

/** All that a push may say about a request. It shows on locked screens, so it has no values. */
export interface Subject {
    templateName: string;
    applicantName: string;
    serialNo: string;
    status: RequestStatus;
}

interface Invitation {
    inviterName: string;
    organisationName: string;
    code: string;
    lastDay: string;
    link: string;
}

export interface Alert {
    title: string;
    message: string;
}

interface Wording extends Record<NotificationKind, (subject: Subject) => Alert> {
    invitation(invitation: Invitation): Omit<Mail, 'to'>;
    resetCode(code: string, minutes: number): Omit<Mail, 'to'>;
}

const paragraphs = (...texts: string[]): string => texts.filter(Boolean).join('\n\n');
const inChinese = (status: RequestStatus): string => (status === 'approved' ? '已通过' : '已驳回');

export const WORDING: Record<Locale, Wording> = {
    en: {
        task: ({ templateName, applicantName, serialNo }) => ({
            title: `To approve: ${templateName}`,
            message: `${applicantName} is waiting for your decision on ${serialNo}.`,
        }),
        result: ({ templateName, serialNo, status }) => ({
            title: `${templateName} ${status}`,
            message: `Your request ${serialNo} was ${status}.`,
        }),
        cc: ({ templateName, applicantName, serialNo, status }) => ({
            title: `For your information: ${templateName}`,
            message: `Request ${serialNo} from ${applicantName} was ${status}.`,
        }),
        invitation: ({ inviterName, organisationName, code, lastDay, link }) => ({
            subject: `Join ${organisationName} on Nodmark`,
            text: paragraphs(
                `${inviterName} invites you to ${organisationName} on Nodmark, the approvals app.`,
                'Open Nodmark, choose "Join with an invite code" and enter:',
                code,
                link,
                `The code works until ${lastDay}.`,
            ),
        }),
        resetCode: (code, minutes) => ({
            subject: 'Your Nodmark reset code',
            text: paragraphs(
                'Enter this code in Nodmark to choose a new password:',
                code,
                `It works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.`,
            ),
        }),
    },
    zh: {
        task: ({ templateName, applicantName, serialNo }) => ({
            title: `待审批：${templateName}`,
            message: `${applicantName}的申请 ${serialNo} 等待你审批。`,
        }),
        result: ({ templateName, serialNo, status }) => ({
            title: `${templateName}${inChinese(status)}`,
            message: `你的申请 ${serialNo} ${inChinese(status)}。`,
        }),
        cc: ({ templateName, applicantName, serialNo, status }) => ({
            title: `抄送：${templateName}`,
            message: `${applicantName}的申请 ${serialNo} ${inChinese(status)}。`,
        }),
        invitation: ({ inviterName, organisationName, code, lastDay, link }) => ({
            subject: `在 Nodmark 上加入${organisationName}`,
            text: paragraphs(
                `${inviterName}邀请你在审批应用 Nodmark 上加入${organisationName}。`,
                '打开 Nodmark，选择“使用邀请码加入”并输入：',
                code,
                link,
                `邀请码有效期至 ${lastDay}。`,
            ),
        }),
        resetCode: (code, minutes) => ({
            subject: '你的 Nodmark 重置码',
            text: paragraphs(
                '请在 Nodmark 中输入以下重置码来设置新密码：',
                code,
                `重置码 ${minutes} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
            ),
        }),
    },
};
