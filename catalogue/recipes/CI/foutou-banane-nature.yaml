title: {fr: Foutou banane, en: Plantain foutou}
aliases: [foutou]
summary:
  fr: Plantain et manioc bouillis puis pilés en pains jaunes et élastiques, à tremper dans la sauce.
  en: Boiled plantain and cassava pounded into stretchy yellow loaves for dipping in sauce.
type: side
servings: 4
minutes: 60
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: ball yellow}
ingredients:
  - 4 ripe_plantain | jaunes et encore fermes | yellow and still firm
  - 400 g cassava
  - 1.5 l water
steps:
  - fr: Épluchez le manioc, fendez-le et retirez sa fibre centrale. Faites-le bouillir 15 min dans l’eau.
    en: Peel the cassava, split it and take out the woody core. Boil it in the water for 15 min.
  - fr: Ajoutez les plantains pelés et coupés en deux et cuisez encore 15 min, jusqu’à ce que le manioc soit bien tendre. Jetez l’eau et laissez tiédir.
    en: Add the peeled, halved plantains and cook for another 15 min, until the cassava is quite soft. Throw away the water and let them cool a little.
  - fr: "Pilez le manioc, puis les plantains, et enfin les deux ensemble 10 min en mouillant le pilon : il ne doit rester aucun grumeau. Un robot convient aussi."
    en: Pound the cassava, then the plantains, and finally both together for 10 min, wetting the pestle, until no lump is left. A food processor also works.
  - fr: Lissez une boule ovale par personne entre vos mains mouillées.
    en: Smooth one oval per person between wet hands.
