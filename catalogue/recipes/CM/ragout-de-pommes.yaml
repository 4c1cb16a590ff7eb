title: {fr: Ragoût de pommes de terre, en: Potato hot pot}
aliases: [hot pot potatoes, ragoût de pommes]
summary:
  fr: Pommes de terre mijotées avec du bœuf et des condiments verts, un plat familial que les enfants adorent.
  en: Potatoes simmered with beef and green seasoning, a family dish that children love.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
art: {vessel: bowl, plating: pool, sauce: chunky orange, toppings: [potato, meat, carrot, green_beans]}
ingredients:
  - 1.1 kg potato
  - 400 g beef | en cubes | cubed
  - 2 carrot
  - 100 g green_beans
  - 3 tomato
  - 1 onion
  - 2 sprig celery
  - 5 sprig basil
  - 3 clove garlic
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites prendre couleur au bœuf 6 min dans l’huile, puis ajoutez l’oignon et les tomates hachés, et laissez cuire 5 min.
    en: Brown the beef in the oil for 6 min, then add the chopped onion and tomatoes, and cook for 5 min.
  - fr: Mixez le céleri, le basilic et l’ail. Versez-en la moitié sur la viande, salez, couvrez d’eau et laissez mijoter 40 min.
    en: Blend the celery, basil and garlic. Pour half over the meat, season, cover with water and simmer for 40 min.
  - fr: Ajoutez les pommes de terre en quartiers et de l’eau à mi-hauteur. Cuisez 15 min.
    en: Add the quartered potatoes and water to come halfway up. Cook for 15 min.
  - fr: Terminez avec les carottes et les haricots verts coupés et le reste des herbes. Après 12 min, les pommes de terre commencent à fondre dans la sauce.
    en: Finish with the cut carrots and green beans and the remaining herbs. After 12 min the potatoes start to melt into the sauce.
