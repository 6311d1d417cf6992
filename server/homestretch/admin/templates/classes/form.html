{% extends "form.html" %}
{% import "components.html" as ui %}
{% import "fields.html" as fields %}

{% block scripts %}
{{ super() }}
<script type="module" src="{{ admin_path }}/static/js/class-form.js"></script>
{% endblock %}

{% block fields %}
<section class="card stack" aria-labelledby="details-heading">
  <h2 id="details-heading">Details</h2>
  {{ fields.labelled(form.title) }}
  {{ fields.labelled(form.description, rows=3) }}
  {{ fields.chips(form.equipment, "radio") }}
  <div class="field-pair">
    {{ fields.labelled(form.duration_sec, hint="Minutes and seconds, such as 20:00") }}
    {{ fields.labelled(form.level) }}
  </div>
  {{ fields.chips(form.goals, "checkbox") }}
</section>

<section class="card stack" aria-labelledby="segments-heading">
  <header>
    <h2 id="segments-heading">Segments</h2>
    <p class="caption">
      Each runs until the next one starts.
      <span data-only="machine">Cadence is per minute, and resistance a percentage of the machine's range.</span>
      <span data-only="strength">Leave the exercise empty for a rest, warm-up or cool-down.</span>
    </p>
  </header>
  {% call(segment) fields.row_list(form.segments, "segment", form.max_segment_count) %}
  <div class="row segment-row" role="group">
    {{ fields.cell(segment.start_sec, class="number") }}
    {{ fields.cell(segment.title) }}
    <div class="targets" data-only="machine">
      {{ fields.cell(segment.target_cadence, class="number") }}
      {{ fields.cell(segment.target_resistance, class="number", placeholder="%") }}
    </div>
    <div class="targets strength" data-only="strength">
      {{ fields.cell(segment.exercise) }}
      {{ fields.cell(segment.target_reps, class="number") }}
    </div>
    <div class="row-actions">
      {{ fields.row_button("duplicate", "segment") }}
      {{ fields.row_button("remove", "segment") }}
    </div>
    {{ fields.row_errors(segment) }}
  </div>
  {% endcall %}
</section>

{% set max_video_size_mb = screen.settings.max_video_size_mb %}
<section class="card stack" aria-labelledby="video-heading" data-video-upload
         data-upload-url="{{ admin_path }}/uploads/videos" data-max-size-mb="{{ max_video_size_mb }}">
  <header>
    <h2 id="video-heading">Video</h2>
    <p class="caption">Optional. An MP4 file with H.264 video, up to {{ "{:,}".format(max_video_size_mb) }} MB.</p>
  </header>
  {{ form.video_file_name }}
  <video controls preload="metadata" aria-label="Class video" hidden></video>
  <progress max="1" value="0" aria-label="Upload progress" hidden></progress>
  <p class="caption" role="status"></p>
  <p class="error" role="alert" tabindex="-1">{{ form.video_file_name.errors | first | default }}</p>
  <div class="actions">
    <label class="button small">
      {{ ui.icon("upload") }} <span data-choose-label>Choose a video</span>
      <input type="file" accept="video/mp4,.mp4,.m4v">
    </label>
    <button type="button" class="button small quiet" data-action="cancel" hidden>Cancel upload</button>
    <button type="button" class="button small quiet" data-action="remove" hidden>Remove video</button>
  </div>
</section>

<section class="card stack seasons" aria-labelledby="seasons-heading">
  <header>
    <h2 id="seasons-heading">Leaderboard seasons</h2>
    <p class="caption">
      <span data-only="machine">A season adds up each member's weekly best. Any date picks its whole week, Monday to Sunday.</span>
      <span data-only="strength">Dumbbell classes have no leaderboard.</span>
    </p>
  </header>
  {% call(season) fields.row_list(form.seasons, "season", form.max_season_count, min_count=0) %}
  <div class="row season-row" role="group">
    {{ season.season_id }}
    {{ fields.labelled(season.title) }}
    {{ fields.labelled(season.first_week_start) }}
    {{ fields.labelled(season.last_week_start) }}
    <div class="row-actions">
      <label class="chip">{{ season.published }} {{ ui.icon("check") }} Published</label>
      {{ fields.row_button("remove", "season") }}
    </div>
  </div>
  {% endcall %}
</section>
{% endblock %}
