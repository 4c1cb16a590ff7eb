title: {fr: Koko ya Setswana, en: Koko ya Setswana}
aliases: [Tswana chicken]
summary:
  fr: Poulet de ferme cuit en marmite à trois pieds, presque sans rien, pour montrer son estime à un invité.
  en: Farm chicken cooked in a three-legged pot with almost nothing else, to show regard for a guest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 3
freezes: true
starch: {side: bw-bogobe, dish: {fr: Koko ya Setswana, en: Koko ya Setswana}, alternatives: [za-stywe-pap, ci-riz-blanc, za-samp]}
art: {vessel: pot, plating: beside, base: mash tan, sauce: clear gold, toppings: [drumstick, onion]}
ingredients:
  - 1.2 kg chicken | fermier, en morceaux | free-range, in pieces
  - 1 onion | en quartiers | quartered
  - 650 ml water | pour le poulet | for the chicken
  - 320 g sorghum_flour for_starch
  - 1 l water for_starch | pour le bogobe | for the bogobe
  - salt
steps:
  - fr: Serrez le poulet et l’oignon dans une cocotte en fonte avec du sel et l’eau. Laissez cuire à couvert 1 h 20 à petit feu.
    en: Pack the chicken and onion into an iron pot with salt and the water. Cover over low heat for 1 h 20.
  - fr: Quand la chair est tendre et son jus clair, ôtez le couvercle et laissez dorer 22 min dans la graisse jaune.
    en: When the meat is tender and its juices run clear, take off the lid and let it brown in the yellow fat for 22 min.
  - fr: Pendant ce temps, épaississez l’eau du bogobe, bouillante, avec la farine de sorgho, et laissez-la gonfler 20 min.
    en: Meanwhile, thicken the bogobe water, boiling, with the sorghum flour, and let it swell for 20 min.
    for_starch: true
  - fr: Arrosez ce bogobe du fond de la cocotte et posez le poulet à côté.
    en: Spoon the pot juices over this bogobe and set the chicken beside it.
    for_starch: true
