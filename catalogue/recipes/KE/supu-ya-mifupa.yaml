title: {fr: Supu ya mifupa, en: Supu ya mifupa}
aliases: [thubu, bone soup]
summary:
  fr: Bouillon d’os secoué jusqu’à mousser, bu à la tasse derrière la boucherie.
  en: Bone broth shaken to a froth, drunk from a mug behind the butcher’s shop.
type: soup
servings: 6
minutes: 200
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: cup, plating: pool, sauce: frothy beige, toppings: [chilli]}
ingredients:
  - 1 kg beef_on_bone | surtout des os à moelle | mostly marrow bones
  - 2.5 l water
  - 1 onion
  - 25 g ginger
  - 1 bird_chilli optional
  - 0.5 tsp black_pepper
  - salt
steps:
  - fr: Faites bouillir le bœuf dans l’eau et écumez, puis ajoutez l’oignon et le gingembre écrasé.
    en: Bring the beef to the boil in the water and skim, then add the onion and bruised ginger.
  - fr: Maintenez une ébullition franche 3 h à couvert, en complétant l’eau, jusqu’à ce que le liquide blanchisse.
    en: Keep at a steady boil, covered, for 3 h, topping up the water, until the liquid turns cloudy white.
  - fr: Filtrez, ajoutez la moelle et fouettez vivement 2 min pour faire mousser.
    en: Strain, add the marrow and whisk hard for 2 min to raise a froth.
  - fr: Versez sur la viande effilochée, avec du sel, le poivre et le piment oiseau haché.
    en: Pour over the shredded meat, with salt, the black pepper and chopped bird’s eye chilli.
