{% extends "layout.html" %}

{% block title %}Stop weekly reminders{% endblock %}

{% block content %}
<p>We will stop emailing you reminders to log your trips. Your trips and threshold warnings stay as they are.</p>
<form method="post">
  <button class="button" type="submit">Turn off reminders</button>
</form>
{% endblock %}
