title: {fr: Agatoke au bœuf, en: Agatoke with beef}
aliases: [agatoke, igitoke]
summary:
  fr: Bananes vertes et bœuf mijotés à l’huile de palme, le plat que l’on commande dans les cantines de Bujumbura.
  en: Green bananas and beef stewed in palm oil, the dish to order in Bujumbura’s canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: sometimes
keeps: 3
art: {vessel: enamel, plating: pool, sauce: chunky orange red, toppings: [whole_plantain yellow, meat, aubergine]}
ingredients:
  - 450 g beef | en bouchées | in bite-sized pieces
  - 900 ml water
  - 3 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 10 green_banana
  - 3 african_aubergine | en moitiés | halved
  - 1 bird_chilli optional
  - salt
steps:
  - fr: Cuisez le bœuf 1 h à couvert dans l’eau salée, puis repêchez-le sans jeter le jus.
    en: Cook the beef in the salted water under a lid for 1 h, then scoop it out without throwing away the liquid.
  - fr: Faites-le rissoler 6 min dans l’huile de palme avec les oignons, et ajoutez les tomates.
    en: Brown it with the onions in the palm oil for 6 min, and add the tomatoes.
  - fr: Épluchez les bananes vertes, coupez-les en deux et mettez-les dans la marmite avec les aubergines, le piment entier et le jus.
    en: Peel the green bananas, cut them in two and put them in the pot with the aubergines, whole chilli and the liquid.
  - fr: Laissez cuire 28 min à feu moyen, jusqu’à ce que les bananes soient orangées à cœur et la sauce courte.
    en: Cook over medium heat for 28 min, until the bananas are stained right through and little sauce is left.
