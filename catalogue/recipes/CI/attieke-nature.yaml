title: {fr: Attiéké, en: Attiéké}
aliases: [attiéké nature]
summary:
  fr: Semoule de manioc fermenté, achetée toute prête et simplement réchauffée à la vapeur.
  en: Fermented cassava couscous, bought ready-made and simply warmed over steam.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 2
freezes: true
art: {vessel: clay, plating: beside, base: couscous cream}
ingredients:
  - 700 g attieke | frais ou décongelé | fresh or thawed
  - 4 tbsp water
  - 1 tbsp vegetable_oil
  - 1 pinch salt
steps:
  - fr: Défaites les mottes d’attiéké du bout des doigts et aspergez-le avec l’eau.
    en: Break up the clumps of attiéké with your fingertips and sprinkle it with the water.
  - fr: Chauffez-le 6 min dans une passoire fine couverte, au-dessus d’une casserole d’eau bouillante.
    en: Heat it for 6 min in a covered fine sieve over a pan of boiling water.
  - fr: Versez-le dans un plat et aérez-le avec l’huile et le sel.
    en: Tip it into a dish and loosen it with the oil and salt.
