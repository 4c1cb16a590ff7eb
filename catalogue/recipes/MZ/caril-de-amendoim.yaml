title: {fr: Caril de amendoim, en: Caril de amendoim}
aliases: [caril de amendoim com galinha]
summary:
  fr: Poulet dans un lait d’arachides crues, pâle et sans épices malgré son nom, le repas dominical du Sud mozambicain.
  en: Chicken in raw peanut milk, pale and unspiced despite its name, the Sunday meal of southern Mozambique.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Caril de amendoim, en: Caril de amendoim}, alternatives: [mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy cream gold, toppings: [drumstick]}
ingredients:
  - 1.2 kg chicken | en morceaux | in pieces
  - 280 g raw_peanuts
  - 2 tomato
  - 1 onion
  - 1.2 l water | tiède | warm
  - 430 g rice for_starch
  - salt
steps:
  - fr: Pilez les arachides en farine, tamisez, et délayez dans l’eau tiède.
    en: Pound the peanuts to a powder, sift, and stir into the warm water.
  - fr: Portez à ébullition sans cesser de tourner, sinon le liquide tranche, puis laissez cuire 25 min.
    en: Bring to the boil, stirring constantly or it will curdle, then cook for 25 min.
  - fr: Ajoutez le poulet cru, les tomates pelées, l’oignon haché et du sel.
    en: Add the raw chicken, skinned tomatoes, chopped onion and salt.
  - fr: Laissez mijoter 45 min, jusqu’à ce que des gouttes d’huile dorée apparaissent et que le jus de la viande soit clair.
    en: Simmer for 45 min, until beads of golden oil appear and the meat juices run clear.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans une fois et demie son volume d’eau salée, puis nappez-le de sauce.
    en: Meanwhile, cook the rice, covered, for 18 min in one and a half times its volume of salted water, then ladle the sauce over it.
    for_starch: true
