title: {fr: Miyan zogale, en: Miyan zogale}
aliases: [miyar zogale, moringa soup]
summary:
  fr: Sauce de moringa à l’arachide pilée, ici dans sa version sans viande, pour le tuwo de sorgho du soir.
  en: Moringa soup with pounded peanuts, here in its meatless version, for the evening’s sorghum tuwo.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 3
freezes: true
starch: {side: ng-tuwo-dawa, dish: {fr: Miyan zogale, en: Miyan zogale}, alternatives: [ng-tuwo-shinkafa, ng-tuwo-masara, ng-semo, ng-poundo, ng-eba, ng-amala]}
art: {vessel: enamel, plating: beside, base: ball tan, sauce: leafy khaki orange, toppings: [leaves]}
ingredients:
  - 250 g moringa_leaves
  - 100 g peanut_flour
  - 3 tomato
  - 1 red_pepper
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 1 tbsp soumbala
  - 2 tbsp palm_oil
  - 700 ml water | pour la sauce | for the soup
  - 320 g sorghum_flour for_starch
  - salt
steps:
  - fr: Broyez les tomates, le poivron, l’oignon, le piment et le soumbala et faites-les frire 8 min dans l’huile de palme.
    en: Grind the tomatoes, red pepper, onion, Scotch bonnet and locust beans and fry them in the palm oil for 8 min.
  - fr: Ajoutez l’eau et la poudre d’arachide, salez et laissez bouillir doucement 15 min, jusqu’à ce que le goût de cru disparaisse.
    en: Add the water and ground peanuts, season and boil gently for 15 min, until the raw taste goes.
  - fr: Ajoutez les feuilles de moringa sans leurs tiges et prolongez de 12 min.
    en: Add the moringa leaves, stripped from their stalks, and cook for 12 min more.
  - fr: Pendant ce temps, fouettez la farine de sorgho dans deux fois son volume d’eau frémissante et remuez 12 min, jusqu’à ce que le tuwo se détache du bord. Servez-le sous la sauce.
    en: Meanwhile, whisk the sorghum flour into twice its volume of simmering water and stir for 12 min, until the tuwo leaves the sides. Serve it under the soup.
    for_starch: true
