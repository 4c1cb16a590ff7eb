title: {fr: Thiof braisé, en: Chargrilled thiof}
aliases: [coof, mérou braisé, thiof grillé]
summary:
  fr: Le mérou entier grillé des paillotes de plage, avec une sauce crue à la tomate et du riz.
  en: Whole grouper grilled as in the beach huts, with a raw tomato relish and rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: rare
keeps: 1
goes_with: [sn-sauce-oignon, sn-sauce-kaani]
art: {vessel: clay, plating: beside, base: rice, toppings: [fish, tomato, onion, lime], finish: herbs}
ingredients:
  - 1.2 kg grouper | entier, écaillé et vidé | whole, scaled and gutted
  - 0.5 bunch parsley
  - 4 clove garlic
  - 15 g ginger
  - 1 tbsp mustard
  - 2 tbsp vegetable_oil
  - 3 lime
  - 3 tomato
  - 1 red_onion
  - 1 green_chilli optional
  - 400 g rice
  - salt
steps:
  - fr: Mixez le persil, l’ail, le gingembre, la moutarde, l’huile, du sel et la moitié du jus des citrons verts. Entaillez le mérou jusqu’à l’arête, enduisez-le et laissez-le 30 min au frais.
    en: Blend the parsley, garlic, ginger, mustard, oil, salt and half the lime juice. Slash the grouper to the bone, coat it and chill for 30 min.
  - fr: Serrez-le dans une grille double et cuisez-le 25 min sur des braises moyennes ou sous le gril du four, en le retournant, jusqu’à ce que la chair se détache de l’arête.
    en: Clamp it in a fish basket and cook over medium embers or under the grill for 25 min, turning, until the flesh comes away from the bone.
  - fr: Pendant ce temps, faites cuire le riz 12 min dans beaucoup d’eau salée et égouttez-le. Taillez les tomates, l’oignon rouge et le piment en tout petits dés et arrosez-les du reste de jus.
    en: Meanwhile, boil the rice in plenty of salted water for 12 min and drain. Finely dice the tomatoes, red onion and chilli and dress them with the remaining juice.
  - fr: Présentez le thiof entier, la sauce crue dessus et le riz à côté.
    en: Bring the thiof out whole, with the relish over it and the rice alongside.
