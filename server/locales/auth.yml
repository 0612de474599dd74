_version: 2
sign_in_code.subject:
  en: "%{code} is your Semestead code"
  de: "%{code} ist dein Semestead-Code"
  fr: "%{code} est ton code Semestead"
  es: "%{code} es tu código de Semestead"
  tr: "Semestead kodun: %{code}"
sign_in_code.body:
  en: |
    Enter this code in Semestead to sign in:

    %{code}

    It works once, for %{minutes} minutes. Don't share it: we will never ask you for it.

    If you didn't ask for a code, you can ignore this email.
  de: |
    Gib diesen Code in Semestead ein, um dich anzumelden:

    %{code}

    Er gilt einmal und für %{minutes} Minuten. Gib ihn nicht weiter: Wir fragen dich nie danach.

    Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.
  fr: |
    Saisis ce code dans Semestead pour te connecter :

    %{code}

    Il est valable une seule fois, pendant %{minutes} minutes. Ne le partage pas : nous ne te le demanderons jamais.

    Si tu n'as pas demandé de code, tu peux ignorer cet e-mail.
  es: |
    Introduce este código en Semestead para iniciar sesión:

    %{code}

    Sirve una sola vez, durante %{minutes} minutos. No lo compartas: nunca te lo pediremos.

    Si no has pedido un código, puedes ignorar este correo.
  tr: |
    Giriş yapmak için bu kodu Semestead'e gir:

    %{code}

    Kod tek kullanımlıktır ve %{minutes} dakika geçerlidir. Kimseyle paylaşma: senden bu kodu asla istemeyiz.

    Kod istemediysen bu e-postayı yok sayabilirsin.
