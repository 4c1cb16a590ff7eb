title: {fr: Chorba fassia, en: Chorba fassia}
aliases: [chorba marocaine, شوربة فاسية]
summary:
  fr: Bouillon clair au safran, aux petits légumes et aux vermicelles, le dîner léger des maisons de Fès.
  en: A clear saffron broth with diced vegetables and vermicelli, the light supper of Fez households.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
occasions: [iftar]
keeps: 2
goes_with: [ma-dattes-lait]
starch: {side: ma-pain-rond, dish: {fr: Chorba fassia, en: Chorba fassia}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [carrot, potato, meat], finish: herbs}
ingredients:
  - 250 g beef | en petits dés | finely diced
  - 3 carrot | en dés | diced
  - 2 turnip | en dés | diced
  - 2 potato | en dés | diced
  - 1 leek | émincé | sliced
  - 3 sprig celery | haché | chopped
  - 1 tomato | râpée | grated
  - 80 g vermicelli
  - 1 pinch saffron
  - 0.5 tsp black_pepper
  - 15 g butter
  - 1.8 l water
  - 220 g round_bread for_starch
  - salt
steps:
  - fr: Faites suer le bœuf, le poireau et le céleri 5 min dans le beurre, sans coloration.
    en: Sweat the beef, leek and celery in the butter for 5 min without colouring.
  - fr: Ajoutez l’eau, le safran, le poivre et du sel. Écumez et laissez frémir 30 min.
    en: Add the water, saffron, pepper and salt. Skim and simmer for 30 min.
  - fr: Ajoutez carottes, navets, pommes de terre et tomate, et poursuivez 20 min.
    en: Put in the carrots, turnips, potatoes and tomato, and carry on for 20 min.
  - fr: Quand la viande est tendre, cuisez-y les vermicelles 4 min. Servez aussitôt.
    en: When the meat is tender, cook the vermicelli in the soup for 4 min. Serve at once.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
