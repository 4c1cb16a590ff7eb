title: {fr: Poulet braisé des maquis, en: Maquis grilled chicken}
aliases: [poulet braisé, attiéké poulet]
summary:
  fr: Poulet ouvert à plat, mariné au gingembre et à l’akpi, grillé pour les sorties du soir.
  en: Spatchcocked chicken marinated with ginger and akpi, grilled for evenings out.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 2
goes_with: [ci-alloco, ci-puree-de-piment]
starch: {side: ci-attieke-nature, dish: {fr: Poulet braisé des maquis, en: Maquis grilled chicken}, alternatives: [ci-alloco-nature]}
advance:
  hours: 4
  fr: Mixez l’ail, le gingembre, l’akpi grillé, le piment, la moutarde, du sel et la moitié de l’huile. Enduisez-en le poulet entaillé et gardez au frais.
  en: Blend the garlic, ginger, toasted njangsa, Scotch bonnet, mustard, salt and half the oil. Rub over the slashed chicken and refrigerate.
art: {vessel: board, plating: beside, base: couscous cream, toppings: [drumstick brown, onion, tomato]}
ingredients:
  - 1.2 kg chicken | ouvert par le dos | split down the back
  - 5 clove garlic
  - 30 g ginger
  - 10 g njangsa
  - 1 scotch_bonnet optional
  - 1 tbsp mustard
  - 3 tbsp vegetable_oil
  - 2 onion
  - 2 tomato
  - 1 tbsp vinegar
  - 600 g attieke for_starch
  - salt
steps:
  - fr: Raclez le surplus de marinade, allongez-le d’un peu d’eau et faites-le bouillir 5 min.
    en: Scrape off the spare marinade, thin it with a little water and boil it for 5 min.
  - fr: Posez le poulet côté os sur des braises douces et laissez-le 25 min.
    en: Lay the chicken bone side down over gentle coals and leave it for 25 min.
  - fr: Retournez-le et grillez encore 20 min en le badigeonnant de marinade cuite, jusqu’à ce que le jus de la cuisse soit clair.
    en: Turn and grill for another 20 min, brushing with the cooked marinade, until the thigh juices run clear.
  - fr: Pendant ce temps, mêlez les oignons et les tomates émincés au vinaigre et au reste d’huile.
    en: Meanwhile, toss the sliced onions and tomatoes with the vinegar and remaining oil.
  - fr: Découpez le poulet au couperet et répartissez les crudités dessus.
    en: Chop the chicken with a cleaver and scatter the salad on top.
  - fr: Pendant ce temps, réchauffez l’attiéké 5 min à la vapeur et servez-le à côté du poulet.
    en: Meanwhile, steam the attiéké for 5 min and serve it alongside the chicken.
    for_starch: true
