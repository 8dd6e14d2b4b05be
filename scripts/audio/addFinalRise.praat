# Replaces the end of the pitch contour with a rising ramp, in place, by overlap-add resynthesis.
form Add final rise
  sentence Path
  positive Duration_seconds
  positive Start_ratio
  positive End_ratio
endform

timeStepSeconds = 0.01
minPitchHz = 75
maxPitchHz = 400

Read from file: path$
manipulation = To Manipulation: timeStepSeconds, minPitchHz, maxPitchHz
pitchTier = Extract pitch tier
meanPitch = Get mean (points): 0, 0
pointCount = Get number of points
endTime = Get time from index: pointCount
startTime = max (0, endTime - duration_seconds)

Remove points between: startTime, endTime
Add point: startTime, start_ratio * meanPitch
Add point: endTime, end_ratio * meanPitch

selectObject: manipulation, pitchTier
Replace pitch tier
selectObject: manipulation
Get resynthesis (overlap-add)
Save as WAV file: path$
