title: {fr: Doro wat, en: Doro wat}
aliases: [doro wot, doro wet]
summary:
  fr: Poulet et œufs durs dans une sauce sombre d’oignons au berbéré, le plat qui rompt le jeûne à Pâques.
  en: Chicken and hard-boiled eggs in a dark onion and berbere sauce, the dish that breaks the Easter fast.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 170
festive: true
frequency: sometimes
occasions: [easter, christmas, ceremony, eid_fitr]
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Doro wat, en: Doro wat}, alternatives: [et-injera]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: onion crimson red, toppings: [drumstick, egg]}
ingredients:
  - 1.4 kg chicken | en morceaux, sans la peau | jointed and skinned
  - 1 lime
  - 1.2 kg red_onion | hachés très fin | very finely chopped
  - 3 tbsp vegetable_oil
  - 5 tbsp berbere
  - 6 clove garlic | pilé | crushed
  - 25 g ginger | râpé | grated
  - 4 tbsp niter_kibbeh
  - 500 ml water
  - 6 egg
  - 0.5 tsp cardamom | moulue | ground
  - 9 injera for_starch
  - 200 g fresh_cheese optional | ayib | ayib
  - salt
steps:
  - fr: Entaillez le poulet, frottez-le de sel et du jus du citron vert, puis gardez-le au frais.
    en: Slash the chicken, rub it with salt and the lime juice, then keep it in the fridge.
  - fr: Faites fondre les oignons à sec dans une cocotte, 40 min à feu doux, en remuant souvent, jusqu’à obtenir une purée brune.
    en: Cook the onions in a dry heavy pot over low heat for 40 min, stirring often, until they are a brown pulp.
  - fr: Ajoutez l’huile, le berbéré, l’ail et le gingembre. Cuisez 30 min en mouillant d’un filet d’eau dès que le fond attache.
    en: Add the oil, berbere, garlic and ginger. Cook for 30 min, with a splash of water whenever the base catches.
  - fr: Incorporez le niter kibbeh, le poulet épongé et le reste de l’eau. Laissez mijoter 45 min à demi couvert, jusqu’à ce que le jus soit clair à l’os.
    en: Stir in the niter kibbeh, the chicken, patted dry, and the remaining water. Simmer half covered for 45 min, until the juices run clear at the bone.
  - fr: Pendant ce temps, faites durcir les œufs 10 min, écalez-les et incisez le blanc.
    en: Meanwhile, hard-boil the eggs for 10 min, shell them and score the whites.
  - fr: Roulez-les dans la sauce avec la cardamome, salez et chauffez 5 min. Présentez le fromage frais émietté à côté, pour calmer le piquant.
    en: Roll them in the sauce with the cardamom, season and heat for 5 min. Offer the crumbled fresh cheese alongside, to cool the heat.
  - fr: Servez au centre des injeras.
    en: Serve in the middle of the injera.
    for_starch: true
