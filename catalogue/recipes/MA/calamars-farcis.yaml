title: {fr: Calamars farcis à la marocaine, en: Moroccan stuffed squid}
aliases: [kalamar maamar, كلمار معمر]
summary:
  fr: Calamars remplis de riz à la chermoula et mijotés dans la tomate, un déjeuner d’été des villes côtières.
  en: Squid filled with chermoula rice and simmered in tomato, a summer lunch in coastal towns.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: rare
keeps: 1
goes_with: [ma-salade-marocaine]
art: {vessel: tagine, plating: pool, sauce: smooth red, toppings: [roll cream, olive, lime yellow], finish: herbs}
ingredients:
  - 800 g squid | nettoyés, avec leurs tentacules | cleaned, with their tentacles
  - 260 g rice
  - 5 tomato | râpées | grated
  - 1 bunch fresh_coriander | hachée | chopped
  - 4 clove garlic | haché | chopped
  - 2 tsp paprika
  - 1 tsp cumin
  - 0.5 preserved_lemon | haché | chopped
  - 3 tbsp olive_oil
  - 200 ml water
  - salt
steps:
  - fr: Précuisez le riz 10 min dans une casserole d’eau bouillante salée et égouttez-le. Hachez les tentacules et faites-les sauter 3 min dans un tiers de l’huile avec la moitié de l’ail.
    en: Parboil the rice in a pan of salted water for 10 min and drain it. Chop the tentacles and fry them for 3 min in a third of the oil with half the garlic.
  - fr: Mélangez riz et tentacules avec la coriandre, le cumin et le citron confit. Remplissez les calamars aux deux tiers et fermez-les d’une pique.
    en: Mix the rice and tentacles with the coriander, cumin and preserved lemon. Fill the squid two thirds full and close each with a cocktail stick.
  - fr: Portez à ébullition les tomates, l’eau, le paprika, du sel et le reste d’ail et d’huile. Déposez-y les calamars et laissez cuire à couvert 35 min à feu doux.
    en: Bring the tomatoes, water, paprika, salt and the remaining garlic and oil to the boil. Add the squid and cook, covered, for 35 min over low heat.
  - fr: Quand une pointe les perce facilement, ajoutez la farce restante dans la sauce et laissez-la cuire 8 min à couvert, avec un peu d’eau si elle attache, jusqu’à ce que le riz soit tendre.
    en: When a knife tip pierces them easily, add the leftover stuffing to the sauce and cook, covered, for 8 min, with a little water if it sticks, until the rice is tender.
