currency: ETB
# Local currency per reference dollar, by category.
scales: {produce: 105, meat_fish: 165, grains_starch: 145, dairy_eggs: 130, spices_condiments: 125, oils: 155, canned_dry: 135, other: 150}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  avocado: 105
  beef: 1500
  beef_on_bone: 1200
  beef_steak: 1800
  beetroot: 70
  berbere: 900
  bread_roll: 160
  cabbage: 50
  cardamom: 2200
  carrot: 75
  chicken: 720
  egg: 390
  fresh_cheese: 500
  garlic: 380
  injera: 150
  kale: 60
  milk: 135
  minced_beef: 1500
  niter_kibbeh: 1500
  onion: 100
  potato: 55
  red_lentils: 290
  red_onion: 105
  shiro_powder: 330
  sugar: 185
  teff_flour: 155
  tomato: 80
  vegetable_oil: 370
  wheat_flour: 125
