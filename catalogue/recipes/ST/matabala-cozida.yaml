title: {fr: Matabala bouillie, en: Boiled matabala}
aliases: [matabala cozida, macabo bouilli, boiled cocoyam]
summary:
  fr: Le macabo des jardins santoméens, simplement bouilli, à écraser dans la sauce.
  en: The cocoyam of São Tomé’s gardens, simply boiled, for crushing into the sauce.
type: side
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: clay, plating: pool, base: tubers}
ingredients:
  - 1.1 kg cocoyam
  - salt
steps:
  - fr: Pelez le macabo avec des gants, car sa sève démange, rincez-le et coupez-le en gros morceaux.
    en: Peel the cocoyam in gloves, as its sap itches, rinse it and cut into large pieces.
  - fr: Faites-le bouillir 28 min dans beaucoup d’eau salée, jusqu’à ce qu’il ne reste aucun point dur, et jetez l’eau.
    en: Boil it for 28 min in plenty of salted water, until no hard spot remains, and discard the water.
