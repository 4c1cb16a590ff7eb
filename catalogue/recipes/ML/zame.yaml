title: {fr: Zamè, en: Zame}
aliases: [nsaamè, zaamè, riz au gras malien]
summary:
  fr: Le riz au gras des dimanches de mariage à Bamako, précuit à la vapeur puis fini dans un bouillon de bœuf à la tomate.
  en: The rich rice of Bamako’s wedding Sundays, steamed first and finished in a beef and tomato broth.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
frequency: everyday
occasions: [ceremony, eid_fitr]
keeps: 1
goes_with: [ml-lemouroudji, ml-degue]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [meat, cabbage, aubergine light_green, pumpkin]}
ingredients:
  - 750 g beef | en gros morceaux | in large pieces
  - 90 ml vegetable_oil
  - 3 onion | hachés | chopped
  - 4 tomato | écrasées | crushed
  - 70 g tomato_paste
  - 40 g dried_fish | rincé, sans arêtes | rinsed, bones removed
  - 350 g cabbage
  - 3 african_aubergine
  - 300 g pumpkin
  - 700 g rice
  - 4 clove garlic
  - 2 sprig celery
  - 1 tsp black_pepper
  - salt
steps:
  - fr: Faites frire le bœuf 10 min dans l’huile. Ajoutez les oignons, les tomates et le concentré et laissez réduire 10 min à feu moyen.
    en: Fry the beef in the oil for 10 min. Add the onions, tomatoes and tomato purée and reduce over medium heat for 10 min.
  - fr: Mouillez largement d’eau, salez, ajoutez le poisson séché et cuisez 35 min. Ajoutez ensuite le chou, les aubergines et le potiron en quartiers, et laissez cuire 25 min.
    en: Add plenty of water, salt and the dried fish and cook for 35 min. Put in the cabbage, aubergines and pumpkin, in wedges, and cook for 25 min.
  - fr: Pendant ce temps, passez le riz lavé 20 min à la vapeur dans une passoire posée sur la marmite. Pilez l’ail, le céleri et le poivre.
    en: Meanwhile, steam the washed rice for 20 min in a colander set over the pot. Pound the garlic, celery and pepper.
  - fr: Sortez la viande, le poisson et les légumes. Versez le bouillon dans un saladier. Mettez le riz et les aromates pilés dans la marmite, mouillez de bouillon juste à hauteur et laissez cuire à couvert 25 min à feu très doux.
    en: Lift out the meat, fish and vegetables. Pour the broth into a bowl. Put the rice and pounded aromatics in the pot, add just enough broth to come level with the rice, and cook, covered, for 25 min on very low heat.
  - fr: Montez le riz en dôme et rangez la viande, le poisson et les légumes dessus.
    en: Mound the rice and arrange the meat, fish and vegetables over it.
