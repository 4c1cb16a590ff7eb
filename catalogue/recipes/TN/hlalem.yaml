title: {fr: Hlalem, en: Hlalem}
aliases: [hlelem, h’lalem, حلالم]
summary:
  fr: Soupe épaisse de petites pâtes, de légumes secs et d’herbes, classique des soirs de ramadan à Tunis, ici sans viande.
  en: A thick soup of short noodles, pulses and greens, a Tunis classic on Ramadan evenings, here without meat.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
occasions: [iftar]
keeps: 2
goes_with: [tn-brik-oeuf]
art: {vessel: bowl, plating: pool, sauce: leafy rust, toppings: [chickpeas, beans green, lime yellow]}
ingredients:
  - 170 g vermicelli | hlalem ou gros vermicelles courts | hlalem or thick short vermicelli
  - 80 g lentils
  - 150 g fresh_broad_beans
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 200 g chard | ciselées | shredded
  - 3 sprig celery | ciselé | shredded
  - 1 onion | haché | chopped
  - 3 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp tabil
  - 4 tbsp olive_oil
  - 2 l water
  - salt
steps:
  - fr: Faites tomber l’oignon, le céleri et les blettes 6 min dans l’huile, puis ajoutez le concentré de tomate, la harissa et le tabil.
    en: Wilt the onion, celery and chard in the oil for 6 min, then add the tomato purée, harissa and tabil.
  - fr: Mouillez avec l’eau, ajoutez lentilles et fèves et laissez bouillir 30 min.
    en: Pour in the water, add the lentils and broad beans and boil for 30 min.
  - fr: Salez, mettez les pois chiches et dispersez les vermicelles à la surface pour qu’ils ne collent pas.
    en: Season, put in the chickpeas and scatter the vermicelli over the surface so that it does not clump.
  - fr: Cuisez encore 8 min, jusqu’à ce que les pâtes soient tendres et la soupe épaisse.
    en: Cook for 8 min more, until the pasta is tender and the soup thick.
