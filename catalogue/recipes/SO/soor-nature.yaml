title: {fr: Soor, en: Soor}
aliases: [soor galey]
summary:
  fr: Semoule de maïs cuite en pâte moelleuse, que l’on creuse d’un puits pour recevoir la sauce.
  en: Maize grits cooked to a soft mass, with a well made in it for the sauce.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: mash cream}
ingredients:
  - 320 g maize_grits
  - 1.3 l water
  - 1 tsp salt
steps:
  - fr: Faites couler la semoule de maïs en filet dans l’eau qui bout avec le sel, sans cesser de tourner.
    en: Trickle the maize grits into the water as it boils with the salt, stirring all the while.
  - fr: Couvrez et laissez 25 min à tout petit feu, en grattant souvent le fond, jusqu’à ce que le grain ne croque plus.
    en: Cover and leave for 25 min on a very low flame, scraping the base often, until no longer gritty.
  - fr: Aplatissez le soor sur un plat et enfoncez une louche au centre.
    en: Flatten the soor on a dish and press a ladle into the centre.
