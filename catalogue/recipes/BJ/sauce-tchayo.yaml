title: {fr: Sauce tchayo, en: Tchayo sauce}
aliases: [tchiayo]
summary:
  fr: Basilic africain cuisiné comme un légume, avec poisson fumé et afitin, pour la pâte blanche du soir.
  en: Scent leaf cooked as a vegetable with smoked fish and afitin, for the evening’s white maize dough.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: bj-pate-de-mais, dish: {fr: Sauce tchayo, en: Tchayo sauce}, alternatives: [ng-pounded-yam, bj-akassa-nature]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy dark_green orange, toppings: [smoked_fish]}
ingredients:
  - 300 g scent_leaf
  - 200 g smoked_fish | émietté, sans arêtes | flaked, bones removed
  - 3 tomato
  - 1 onion
  - 1 green_chilli optional
  - 1 tbsp soumbala | afitin | afitin
  - 3 tbsp palm_oil
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Ciselez le basilic africain, froissez-le dans l’eau et blanchissez-le 5 min pour adoucir son parfum.
    en: Shred the scent leaf, scrunch it in water and blanch it for 5 min to tame its perfume.
  - fr: Chauffez l’huile de palme avec le soumbala, ajoutez les tomates, l’oignon et le piment moulus ensemble et cuisez 10 min.
    en: Heat the palm oil with the locust beans, add the tomatoes, onion and chilli ground together and cook for 10 min.
  - fr: Ajoutez le poisson fumé et les feuilles pressées, salez et laissez confire 12 min à feu doux.
    en: Add the smoked fish and squeezed leaves, season and let them stew over low heat for 12 min.
  - fr: Pendant ce temps, délayez la farine de maïs dans deux fois son volume d’eau et faites-la prendre 15 min sur le feu en la battant. Servez-la avec la sauce.
    en: Meanwhile, mix the maize flour with twice its volume of water and beat it over the heat for 15 min until stiff. Serve it with the sauce.
    for_starch: true
