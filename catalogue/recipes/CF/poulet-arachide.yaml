title: {fr: Poulet à la pâte d’arachide, en: Central African peanut chicken}
summary:
  fr: Un poulet fermier flambé, puis mijoté à l’arachide, que l’on prépare pour un visiteur ou un jour de fête.
  en: A farm chicken singed, then simmered in peanut, cooked for a visitor or a feast day.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
starch: {side: cf-gozo, dish: {fr: Poulet à la pâte d’arachide, en: Central African peanut chicken}, alternatives: [ci-riz-blanc, cm-plantains-bouillis, cd-chikwangue]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: smooth caramel, toppings: [drumstick]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 110 g peanut_paste
  - 2 onion
  - 2 tomato
  - 3 clove garlic
  - 2 bird_chilli optional
  - 1 tbsp vegetable_oil
  - 800 ml water | pour la sauce | for the sauce
  - 320 g cassava_flour for_starch
  - 800 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Passez le poulet salé 10 min sur la braise ou sous le gril, pour lui donner un goût de fumée.
    en: Brown the salted chicken for 10 min over coals or under the grill, for a taste of smoke.
  - fr: Faites fondre les oignons, l’ail et les tomates hachés 6 min dans l’huile. Ajoutez le poulet et l’eau de la sauce, couvrez et cuisez 25 min.
    en: Soften the chopped onions, garlic and tomatoes in the oil for 6 min. Add the chicken and the water for the sauce, cover and cook for 25 min.
  - fr: Liez avec la pâte d’arachide détendue de bouillon, ajoutez les piments et laissez 25 min à petit feu, jusqu’à ce que la chair soit cuite à l’os.
    en: Thicken with the peanut paste loosened with broth, add the chillies and leave for 25 min on a low flame, until the flesh is cooked to the bone.
  - fr: Pendant ce temps, tournez la farine de manioc 8 min dans son eau bouillante et dressez ce gozo dans un plat à part.
    en: Meanwhile, stir the cassava flour in its boiling water for 8 min and set this gozo in a dish of its own.
    for_starch: true
