title: {fr: Tajine sebnekh, en: Spinach tajine}
aliases: [tajine aux épinards, طاجين سبناخ]
summary:
  fr: Gâteau d’œufs aux épinards et à la ricotta, aussi bon froid pour un dîner d’été.
  en: An egg bake with spinach and ricotta, just as good cold for a summer supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
occasions: [iftar]
keeps: 2
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Tajine sebnekh, en: Spinach tajine}, alternatives: [ma-pain-rond]}
art: {vessel: plate, plating: pile, toppings: [square green, lime yellow]}
ingredients:
  - 500 g spinach
  - 5 egg
  - 160 g fresh_cheese | ricotta | ricotta
  - 40 g hard_cheese | râpé | grated
  - 1 onion | haché | chopped
  - 2 tbsp breadcrumbs
  - 1.5 tsp tabil
  - 1 tbsp olive_oil
  - 300 g baguette for_starch
  - 0.5 tsp salt
steps:
  - fr: Faites suer l’oignon 4 min dans l’huile, ajoutez les épinards et laissez-les s’affaisser 5 min. Pressez-les et hachez-les.
    en: Sweat the onion in the oil for 4 min, add the spinach and let it collapse for 5 min. Squeeze and chop.
  - fr: Mêlez aux œufs battus avec le fromage râpé, la chapelure, le tabil et le sel. Ajoutez le fromage frais en gros flocons.
    en: Mix into the beaten eggs with the grated cheese, breadcrumbs, tabil and salt. Add the fresh cheese in big flakes.
  - fr: Enfournez 28 min à 180 °C (four préchauffé) dans un petit moule chemisé, jusqu’à ce que le tajine soit bombé et ferme.
    en: Bake in a small lined tin in a preheated oven at 180 °C for 28 min, until domed and firm.
  - fr: Laissez-le retomber 5 min et coupez-le en pavés.
    en: Let it settle for 5 min and cut into blocks.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
