<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title required %}{% endblock %} · Stayline</title>
  <style>{% include "styles.css" %}</style>
  {% block head %}{% endblock %}
</head>
<body>
  <div class="page">
    <div class="column">
      {# The mark is drawn with boxes because mail clients remove SVG and block images. #}
      <table role="presentation" cellpadding="0" cellspacing="0">
        <tr>
          <td>
            <div class="mark">
              <div class="mark-line"></div>
              {% for height in (7, 12, 17) %}
              <div class="mark-bar" style="height: {{ height }}px"></div>
              {% endfor %}
            </div>
          </td>
          <td class="wordmark">Stayline<span class="accent">.</span></td>
        </tr>
      </table>
      <div class="card" role="main">
        <h1>{{ self.title() }}<span class="accent">.</span></h1>
        {% block content required %}{% endblock %}
      </div>
      <p class="footer">{% block footer %}Know your days in every state.{% endblock %}</p>
    </div>
  </div>
</body>
</html>
