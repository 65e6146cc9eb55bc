body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  margin: 0;
  font:
    15px system-ui,
    sans-serif;
  color: #111;
  background: #e8e9ed;
}
#phone {
  width: 360px;
  height: min(800px, 94vh);
  border: 8px solid #111;
  border-radius: 32px;
}
#panel {
  width: 280px;
  max-height: 94vh;
  overflow-y: auto;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2 {
  margin: 20px 0 8px;
  font-size: 13px;
  color: #5b6270;
}
button {
  display: block;
  width: 100%;
  margin-bottom: 6px;
  padding: 8px 12px;
  border: 1px solid #d5d8de;
  border-radius: 12px;
  font: inherit;
  text-align: left;
  background: #fff;
  cursor: pointer;
}
small {
  display: block;
  color: #5b6270;
}
label {
  display: block;
  padding: 4px 0;
}

@media (max-width: 720px) {
  #phone {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}
