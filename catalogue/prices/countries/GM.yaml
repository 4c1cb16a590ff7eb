currency: GMD
# Local currency per reference dollar, by category.
scales: {produce: 78, meat_fish: 68, grains_starch: 68, dairy_eggs: 76, spices_condiments: 72, oils: 68, canned_dry: 72, other: 72}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  baguette: 70
  baobab_fruit_powder: 220
  beef: 520
  beef_on_bone: 425
  bonga: 80
  broken_rice: 38
  cabbage: 80
  cassava: 60
  catfish: 180
  chicken: 230
  chicken_thigh: 175
  egg: 220
  green_plantain: 130
  onion: 65
  palm_oil: 190
  peanut_paste: 160
  plantain: 130
  potato: 70
  raw_peanuts: 110
  rice: 44
  ripe_plantain: 130
  scotch_bonnet: 330
  smoked_fish: 220
  sugar: 58
  sweet_potato: 65
  tomato: 100
  vegetable_oil: 140
  wheat_flour: 48
