title: {fr: Tsebhi derho, en: Tsebhi derho}
aliases: [tsebhi dorho, zigni derho]
summary:
  fr: Poulet en sauce tomate pimentée, fini au beurre épicé, pour Noël et les retours au pays.
  en: Chicken in a hot tomato sauce finished with spiced butter, for Christmas and homecomings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
festive: true
frequency: sometimes
occasions: [christmas, easter, ceremony]
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Tsebhi derho, en: Tsebhi derho}, alternatives: [et-injera]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: smooth red gold, toppings: [drumstick, egg]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 1 lemon
  - 3 onion | hachés | chopped
  - 1 tbsp vegetable_oil
  - 2.5 tbsp berbere
  - 5 tomato | pelées, hachées | peeled and chopped
  - 1 tbsp tomato_paste
  - 15 g ginger | râpé | grated
  - 4 egg
  - 2 tbsp niter_kibbeh
  - 6 injera for_starch
  - salt
steps:
  - fr: Ôtez la peau du poulet et laissez-le mariner au frais avec le jus du citron et du sel, le temps de faire la sauce.
    en: Skin the chicken and leave it in the fridge with the lemon juice and salt while you make the sauce.
  - fr: Cuisez les oignons dans l’huile 15 min. Ajoutez le berbéré, les tomates, le concentré de tomate et le gingembre, et laissez réduire 20 min.
    en: Cook the onions in the oil for 15 min. Add the berbere, tomatoes, tomato purée and ginger, and reduce for 20 min.
  - fr: Mettez le poulet égoutté et un fond d’eau ; laissez 40 min à feu doux, jusqu’à ce que son jus coule clair.
    en: Add the drained chicken and a little water; leave over low heat for 40 min, until its juices run clear.
  - fr: Pendant ce temps, faites bouillir les œufs 10 min et écalez-les.
    en: Meanwhile, boil the eggs for 10 min and peel them.
  - fr: Ajoutez-les avec le niter kibbeh, laissez-le fondre et rectifiez le sel.
    en: Add them with the niter kibbeh, let it melt and adjust the salt.
  - fr: Servez avec les injeras.
    en: Serve with the injera.
    for_starch: true
