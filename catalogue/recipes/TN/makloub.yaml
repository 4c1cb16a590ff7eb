title: {fr: Makloub, en: Makloub sandwich}
aliases: [maqloub, makloub escalope, مقلوب]
summary:
  fr: Pâte à pizza sortie du four et repliée sur de la dinde épicée, le sandwich des soirées entre amis.
  en: Pizza dough hot from the oven, folded over spiced turkey, the sandwich for evenings with friends.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 0
goes_with: [ma-frites]
art: {vessel: board, plating: pile, toppings: [sandwich gold, tomato, leaves]}
ingredients:
  - 350 g wheat_flour
  - 1.5 tsp dried_yeast
  - 220 ml water | tiède | warm
  - 450 g turkey | escalope en lamelles | breast, in strips
  - 2 tsp tabil
  - 100 g hard_cheese | râpé | grated
  - 1 tbsp harissa optional
  - 2 tbsp mayonnaise
  - 2 tomato | en dés | diced
  - 80 g lettuce | ciselée | shredded
  - 2 tbsp olive_oil
  - 1 tsp salt
steps:
  - fr: Pétrissez farine, levure, eau, sel et la moitié de l’huile 8 min, et laissez pousser 1 h.
    en: Knead the flour, yeast, water, salt and half the oil for 8 min, and prove for 1 h.
  - fr: Faites griller la dinde 8 min dans le reste d’huile avec le tabil, jusqu’à ce qu’elle soit cuite à cœur.
    en: Fry the turkey hard in the remaining oil with the tabil for 8 min, until cooked through.
  - fr: Étalez des disques de pâte grands comme une assiette, couvrez-les de fromage et enfournez 5 min à 250 °C (four préchauffé) ; ils doivent rester pliables.
    en: Roll plate-sized discs of dough, cover with the cheese and bake in a preheated oven at 250 °C for 5 min; they must stay foldable.
  - fr: Garnissez de harissa, de mayonnaise, de dinde, de tomates et de laitue, et rabattez en deux.
    en: Top with the harissa, mayonnaise, turkey, tomatoes and lettuce, and fold in half.
