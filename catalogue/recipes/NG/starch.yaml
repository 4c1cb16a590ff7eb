title: {fr: Starch du Delta, en: Delta starch}
aliases: [usi, delta starch]
summary:
  fr: Amidon de manioc cuit avec un filet d’huile rouge, jaune et très élastique, pour la sauce banga ou l’owo.
  en: Cassava starch cooked with a little red oil until yellow and very stretchy, for banga or owo soup.
type: side
servings: 4
minutes: 15
frequency: regional
keeps: 0
art: {vessel: clay, plating: beside, base: ball yellow}
ingredients:
  - 320 g cassava_starch
  - 850 ml water | froide | cold
  - 1 tbsp palm_oil
steps:
  - fr: Dans une poêle à bord haut, dissolvez entièrement l’amidon de manioc dans l’eau et ajoutez l’huile de palme.
    en: In a deep frying pan, dissolve the cassava starch completely in the water and add the palm oil.
  - fr: "Chauffez 10 min à feu moyen en raclant le fond : des caillots se forment, puis se soudent. Arrêtez quand il ne reste aucune trace blanche."
    en: "Heat over a medium flame for 10 min, scraping the base: clots form, then fuse. Stop when no white streak is left."
