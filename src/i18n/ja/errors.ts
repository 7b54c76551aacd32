export const errors = {
  offline: 'オフラインのため、未送信です。',
  noResponse: '通信できませんでした。\n電波の良い場所でお試しください。',
  unconfirmedWrite:
    '結果を確認できませんでした。\n電波の良い場所でお試しください。',
  INVALID_REQUEST:
    '入力内容を受け付けられませんでした。長さや形式をご確認ください',
  NOT_FOUND: 'お探しの情報が見つかりません。\n削除された可能性があります。',
  PAYLOAD_TOO_LARGE:
    'データが大きすぎます。文字を減らすか、写真を撮り直してください',
  APP_UPDATE_REQUIRED: 'アプリをアップデートしてください',
  RATE_LIMITED: '回数の上限に達しました。約{{minutes}}分後にお試しください',
  GATEWAY_UNAVAILABLE:
    'つながりにくくなっています。\n時間をおいてお試しください。',
  SERVICE_UNAVAILABLE:
    'ただいま混み合っています。\n時間をおいてお試しください。',
  INTERNAL_ERROR: '問題が発生しました。もう一度お試しください',
  UNAUTHENTICATED: 'ログアウトしました。もう一度ログインしてください。',
  SESSION_EXPIRED: 'しばらくご利用がなかったため、ログアウトしました。',
  SESSION_REPLACED:
    '別の端末でログインされたため、ログアウトしました。お心当たりがなければ「スマートフォンをなくした方」から緊急停止してください。',
  SESSION_FROZEN:
    '緊急停止しました。再開するには、ログインしてパスコードを再設定してください。',
  USER_SUSPENDED:
    'アカウントの利用を停止しています。サポートへご連絡ください。',
  FIELD_REQUIRED: '入力してください',
  TEXT_TOO_LONG: '文字数が上限を超えています',
  INVALID_CHARACTERS: '使えない文字が含まれています',
  INVALID_PHONE: '060・070・080・090で始まる\n11桁の番号を入力してください',
  INVALID_EMAIL: 'メールアドレスの形式をご確認ください',
  INVALID_PIN: '6桁の数字を入力してください',
  INVALID_KANA: 'カタカナかひらがなで入力してください',
  INVALID_BIRTH_DATE: '正しい生年月日を入力してください（例: 19900405）',
  INVALID_BIRTH_DATE_eraYear: '{{eraYear}}は存在しません。年をご確認ください',
  INVALID_POSTAL_CODE: '7桁の郵便番号を入力してください',
  INVALID_IMAGE: '写真を読み込めませんでした。撮り直してください',
  INVALID_BRANCH: '該当する支店がありません。入力内容をご確認ください',
  INVALID_ACCOUNT_NUMBER: '7桁までの数字で入力してください',
  INVALID_PASSBOOK_CODE: '0か1で始まる5桁の数字を入力してください',
  INVALID_PASSBOOK_NUMBER:
    '記号との間の1桁を除いて入力してください（総合口座は末尾が1です）',
  CODE_INCORRECT: 'コードが違います（残り{{remainingAttemptCount}}回）',
  CODE_LOCKED:
    '3回間違えたため、無効になりました。\n新しいコードを受け取ってください。',
  CODE_EXPIRED:
    'コードの有効期限が切れました。\n新しいコードを受け取ってください。',
  CODE_COOLDOWN: 'あと{{seconds}}秒で再送できます',
  CREDENTIAL_REQUIRED: 'パスコードか生体認証での確認が必要です',
  PIN_NOT_VERIFIED: 'パスコードを入力して、ログインを完了してください',
  PIN_INCORRECT: 'パスコードが違います（残り{{remainingAttemptCount}}回）',
  PIN_LOCKED:
    '5回続けて一致しませんでした。\n約{{minutes}}分後にお試しください。',
  PIN_RESET_REQUIRED: '間違いが続いたため、\nパスコードの再設定が必要です',
  PIN_TOO_WEAK: '同じ数字の繰り返しや連番は使えません',
  PIN_UNCHANGED: '現在とは別のパスコードにしてください',
  PIN_ALREADY_SET: 'パスコードは設定済みです',
  PIN_RESET_NOT_ALLOWED: '再設定するには、SMS認証からやり直してください',
  BIOMETRIC_SECRET_INVALID:
    '生体認証を使えません。パスコードを入力してください',
  KYC_NOT_APPROVED: '本人確認の完了後にご利用いただけます',
  KYC_ALREADY_SUBMITTED:
    '先に届いた内容で本人確認が完了したため、今回の内容は保存されていません。変更は「お客さま情報」から行えます。',
  UNDER_MINIMUM_AGE: 'Jikapayは15歳からご利用いただけます',
  INVALID_RESIDENCE_PERIOD: '今日以降の日付を入力してください（例: 20290331）',
  KYC_METHOD_UNAVAILABLE: 'この方法は、現在ご利用いただけません',
  BIRTH_DATE_MISMATCH:
    '生年月日がご登録内容と異なります。\nご本人の書類をお使いください。',
  CARD_CHALLENGE_INVALID:
    '手続きの有効期限が切れました。\nもう一度カードを読み取ってください。',
  CARD_INVALID:
    'カードの証明書を確認できません。\n市区町村の窓口にご相談ください。',
  CARD_EXPIRED: 'お住まいの市区町村の窓口で、\n電子証明書を更新してください。',
  CARD_REVOKED:
    '引っ越しや氏名の変更で失効します。\n市区町村の窓口で再発行できます。',
  CARD_BIRTH_DATE_UNKNOWN:
    'カードの生年月日に不詳の部分が\nあります。サポートへご連絡ください。',
  PHONE_UNCHANGED: '現在ご登録の番号と同じです',
  PHONE_IN_USE:
    'この番号は別のアカウントで使われています。サポートへご連絡ください',
  NEW_DEVICE_RESTRICTED: '新しい端末では、24時間は\n電話番号を変更できません。',
  PENDING_TRANSACTIONS_EXIST:
    '処理中のお取引があります。\n結果が出てから退会できます。',
  USER_FROZEN: '緊急停止中です。再開するには、\nパスコードの再設定が必要です',
  FREEZE_DETAILS_MISMATCH:
    'ご登録の情報と一致しません。携帯電話番号、生年月日、パスコードをご確認ください。',
  CLAIM_ALREADY_OPEN: 'このお取引は、すでに報告を受け付けています',
  ACCOUNT_LIMIT_REACHED:
    '登録できる口座は8件までです。\n追加には、登録の解除が必要です。',
  ACCOUNT_ALREADY_LINKED: 'この口座は登録済みです',
  ACCOUNT_NOT_ACTIVE:
    'この口座はご利用いただけません。\n別の口座をお選びください。',
  DEFAULT_ACCOUNT_NOT_REMOVABLE:
    'メイン口座を解除するには、先に別の口座をメインにしてください。',
  BANK_UNAVAILABLE: 'この金融機関は、一時的に\nご利用いただけません',
  IDEMPOTENCY_KEY_REUSED:
    'お手続きを受け付けられませんでした。もう一度お試しください',
  SUBMISSION_NOT_RECEIVED: 'お手続きは届いていません',
  SUBMISSION_FINALIZED:
    'お手続きが時間内に届きませんでした。もう一度お試しください',
  TRANSACTION_NOT_UNDER_REVIEW: '確認が終わったため、取り消せません',
  DAILY_LIMIT_EXCEEDED: 'ご自身で設定した1日の上限を超えています',
  BANK_LIMIT_EXCEEDED: '金融機関の利用上限を超えています',
  UNSUPPORTED_CODE: '対応していないコードです',
  MERCHANT_NOT_FOUND: 'このお店では、まだJikapayを使えません',
  MERCHANT_CLOSED: 'このお店は、Jikapayの\n取り扱いを終了しました',
  AMOUNT_MISMATCH: 'お店が指定した金額と異なります',
  PRESENT_CODE_INVALID: 'このコードは使えません',
  PRESENT_CODE_EXPIRED: 'コードの有効期限が切れました',
  PRESENT_CODE_USED: 'お店がコードを読み取りました。結果を確認しています',
  REFUND_AMOUNT_EXCEEDED: '返金できる金額を超えています',
  PAYMENT_NOT_REFUNDABLE: 'このお支払いは返金できません',
  ALIAS_NOT_REGISTERED:
    'この電話番号・メールアドレスには、\n口座が登録されていません',
  RECIPIENT_NOT_FOUND: '受取人が見つかりません。\n入力内容をご確認ください',
  RECIPIENT_EXPIRED:
    '確認の有効期限が切れました。\n受取人を再度ご確認ください。',
  TRANSFER_LIMIT_EXCEEDED: '1回に送れるのは100,000円までです',
  PAYMENT_REQUEST_NOT_FOUND:
    'リンクが不完全か、古くなっています。\n新しいリンクを送ってもらってください。',
  PAYMENT_REQUEST_EXPIRED:
    'このリクエストは期限切れです。\n新しいリンクを送ってもらってください。',
  PAYMENT_REQUEST_CANCELLED:
    '相手がリクエストを締め切りました。\n新しいリンクを送ってもらってください。',
  PAYMENT_REQUEST_PAID:
    '必要な人数分のお支払いが、\n完了しているか、処理中です。',
  PAYMENT_REQUEST_OWN:
    'このコードやリンクは、\n支払ってもらう方にお送りください。',
  PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE:
    '入金先の口座が使えなくなっています。\n新しいリンクを送ってもらってください。',
  ALIAS_ALREADY_REGISTERED: 'この宛先は登録済みです',
  ALIAS_REGISTERED_ELSEWHERE:
    'この宛先は、他のアプリや口座に登録されています。先にそちらで解除してください',
  TAX_SLIP_DAMAGED: 'コードを読み取れません',
  TAX_TYPE_UNSUPPORTED: 'この税目には対応していません',
  TAX_SLIP_ALREADY_PAID: '納付済みです',
  TAX_SLIP_IN_PROGRESS: '納付の手続き中です',
  TAX_SLIP_NOT_FOUND:
    'このeL番号の納付書は見つかりません。4つの番号をご確認ください。',
  TAX_SLIP_LIMIT_REACHED:
    '保存できる納付書は100件までです。納付または削除してから保存してください。',
  INVALID_EL_NUMBER: '桁数を確認し、数字で入力してください',
  TAX_SLIP_REFUSED: 'この納付書は使えません',
};
