{% extends "layout.html" %}
{% from "macros.html" import render_code_block %}

{% block title %}Reset your password{% endblock %}

{% block content %}
<p>Enter this code in the Stayline app to choose a new password. You’ll be signed out on every device, and your trips stay as they are.</p>
{{ render_code_block(code, "reset code") }}
<p class="note">The code works for {{ lifetime_minutes }} minutes. Don’t share it with anyone.</p>
{% endblock %}

{% block footer %}If you didn’t ask for this, ignore this email. Your password hasn’t changed.{% endblock %}
