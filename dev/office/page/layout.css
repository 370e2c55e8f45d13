@font-face {
  font-family: Prompt;
  font-weight: 600;
  src: url('/fonts/heading.ttf');
}
@font-face {
  font-family: Anuphan;
  font-weight: 400;
  src: url('/fonts/body.ttf');
}
@font-face {
  font-family: Anuphan;
  font-weight: 600;
  src: url('/fonts/strong.ttf');
}

:root {
  --page: #f4f6fa;
  --card: #fff;
  --hairline: #e4e8ef;
  --track: #e8ecf3;
  --field-border: #8792a5;
  --text: #1b2230;
  --muted: #5d6675;
  --primary: #0065f4;
  --link: #0851c5;
  --tint: #e6f1ff;
  --navy: #0a2a5e;
  --on-navy: #c5d8f7;
  --success: #007a2d;
  --success-tint: #e8f9ee;
  --warning: #9b4e03;
  --warning-tint: #fff4e6;
  --error: #b3261e;
  --error-tint: #fdeded;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  background: var(--page);
  color: var(--text);
  font:
    15px/23px Anuphan,
    sans-serif;
}

h1,
h2,
.brand {
  font:
    600 17px/26px Prompt,
    sans-serif;
}
h1 {
  font-size: 24px;
  line-height: 36px;
}

main {
  width: 100%;
  max-width: 1080px;
  padding: 28px 32px 96px;
}
main,
#content {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 24px 16px;
  overflow-y: auto;
  background: var(--navy);
  color: #fff;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand img {
  width: 36px;
}
.sidebar select {
  border: 0;
  font-weight: 600;
}
.footnote {
  margin-top: auto;
  color: var(--on-navy);
  font-size: 13px;
  line-height: 20px;
}

nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
}
nav a {
  padding: 9px 14px;
  border-radius: 12px;
  color: var(--on-navy);
  text-decoration: none;
}
nav a:hover {
  background: #ffffff14;
}
nav a[aria-current='page'] {
  background: var(--primary);
  color: #fff;
  font-weight: 600;
}

.chat {
  display: grid;
  grid-template-columns: 260px minmax(0, 1fr);
  height: calc(100vh - 180px);
  min-height: 420px;
}
.threads {
  overflow-y: auto;
  border-right: 1px solid var(--hairline);
}
.threads a {
  display: block;
  padding: 12px 16px;
  color: inherit;
  text-decoration: none;
}
.threads a[aria-current='true'] {
  background: var(--tint);
}
.threads .caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.conversation {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

/* column-reverse keeps the scroll position at the newest message. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 10px;
  padding: 16px;
  overflow-y: auto;
}
.message {
  align-self: start;
  max-width: 75%;
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--page);
}
.message.office {
  align-self: end;
  background: var(--tint);
}
.conversation form {
  padding: 12px 16px;
  border-top: 1px solid var(--hairline);
}

@media (width < 800px) {
  body,
  .chat {
    display: block;
    height: auto;
  }
  main {
    padding: 20px 16px 96px;
  }
  .sidebar {
    position: static;
    padding: 16px 12px;
    height: auto;
  }
  nav {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(112px, 1fr));
  }
  nav a {
    padding: 8px 0;
    font-size: 13px;
    text-align: center;
    white-space: nowrap;
  }
  .threads {
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }
  .messages {
    max-height: 60vh;
  }
}
