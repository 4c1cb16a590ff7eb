title: {fr: Key wat, en: Key wat}
aliases: [siga wat, kai wot, qey wet]
summary:
  fr: Le ragoût rouge de bœuf coupé menu, longuement mijoté pour les noces et les dimanches.
  en: The red stew of finely cut beef, simmered at length for weddings and Sundays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
festive: true
frequency: everyday
occasions: [ceremony, christmas, easter, eid_adha]
keeps: 3
freezes: true
goes_with: [et-ayib-be-gomen]
starch: {side: et-injera-achetee, dish: {fr: Key wat, en: Key wat}, alternatives: [et-injera]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: chunky crimson red, toppings: [meat]}
ingredients:
  - 4 red_onion | hachés fin | finely chopped
  - 3 tbsp niter_kibbeh
  - 3 tbsp berbere
  - 600 g beef | en tout petits dés | in very small dice
  - 4 clove garlic | pilé | crushed
  - 15 g ginger | râpé | grated
  - 500 ml water
  - 0.5 tsp cardamom | moulue | ground
  - 1 pinch cinnamon
  - 6 injera for_starch
  - salt
steps:
  - fr: Desséchez les oignons 20 min à feu doux dans une marmite sans matière grasse, en les remuant.
    en: Dry out the onions in an ungreased pot over low heat for 20 min, stirring them.
  - fr: Ajoutez le niter kibbeh et le berbéré, et laissez confire 10 min avec quelques gouttes d’eau.
    en: Add the niter kibbeh and berbere and let them stew for 10 min with a few drops of water.
  - fr: Mettez le bœuf, l’ail et le gingembre ; cuisez 10 min, jusqu’à ce que le jus de la viande soit évaporé.
    en: Put in the beef, garlic and ginger; cook for 10 min, until the meat juices have boiled away.
  - fr: Versez l’eau, salez, couvrez et laissez mijoter 1 h. Le gras rouge doit remonter sur une sauce épaisse.
    en: Add the water, season, cover and simmer for 1 h. Red fat should rise over a thick sauce.
  - fr: Hors du feu, poudrez de cardamome et de cannelle.
    en: Off the heat, dust with the cardamom and cinnamon.
  - fr: Répartissez sur les injeras.
    en: Share out over the injera.
    for_starch: true
