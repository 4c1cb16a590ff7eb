title: {fr: Cozido de bananes au poisson, en: Banana and fish cozido}
aliases: [cozido de banana com peixe]
summary:
  fr: Bananes vertes et poisson frais bouillis dans la même marmite avec un filet d’huile de palme.
  en: Green bananas and fresh fish boiled in the same pot with a little palm oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
art: {vessel: pot, plating: pool, sauce: clear orange red, toppings: [whole_plantain cream, fish_steak]}
ingredients:
  - 8 green_banana
  - 800 g red_snapper | en darnes | in steaks
  - 3 african_aubergine | en quartiers | quartered
  - 1 onion | émincé | sliced
  - 2 tomato | en quartiers | quartered
  - 3 tbsp palm_oil
  - 1 bay_leaf
  - 4 sprig scent_leaf
  - 800 ml water
  - salt
steps:
  - fr: Épluchez les bananes vertes avec les mains mouillées et rangez-les au fond d’une marmite.
    en: Peel the green bananas with wet hands and line the bottom of a pot with them.
  - fr: Ajoutez les aubergines, l’oignon, les tomates, le laurier, l’huile de palme, l’eau et du sel. Faites bouillir 22 min.
    en: Add the aubergines, onion, tomatoes, bay leaf, palm oil, water and salt. Boil for 22 min.
  - fr: Posez dessus le vivaneau salé et le basilic, couvrez et comptez 12 min à feu moyen, jusqu’à ce que la chair soit opaque.
    en: Rest the salted snapper and the scent leaf on top, cover and allow 12 min on medium heat, until the flesh is opaque.
  - fr: Servez en assiettes creuses, pour écraser les bananes dans le bouillon.
    en: Serve in deep plates, so that the bananas can be crushed into the broth.
