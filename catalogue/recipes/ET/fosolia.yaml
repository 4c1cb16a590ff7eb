title: {fr: Fosolia, en: Fosolia}
aliases: [fasolia, fossolia be karot]
summary:
  fr: Haricots verts et carottes confits à l’oignon, un classique des déjeuners sans viande.
  en: Green beans and carrots fried down with onion, a classic of meatless lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Fosolia, en: Fosolia}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: onion caramel, toppings: [green_beans, carrot]}
ingredients:
  - 450 g green_beans | coupés en biais | cut on the slant
  - 3 carrot | en fins bâtonnets | in thin sticks
  - 2 onion | émincés | sliced
  - 3 tbsp vegetable_oil
  - 1 tomato | hachée | chopped
  - 3 clove garlic | haché | chopped
  - 10 g ginger | râpé | grated
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites flétrir les haricots verts 4 min dans une sauteuse sèche et chaude.
    en: Wilt the green beans in a hot, dry sauté pan for 4 min.
  - fr: Ajoutez l’huile, les oignons et les carottes, et laissez dorer 6 min.
    en: Add the oil, onions and carrots and let them brown for 6 min.
  - fr: "Mettez la tomate, l’ail, le gingembre et du sel. Laissez cuire à couvert 12 min à feu doux : les haricots doivent être fripés et fondants."
    en: Put in the tomato, garlic, ginger and salt. Cover over low heat for 12 min, until the beans are wrinkled and soft.
  - fr: Étalez sur les injeras avec tout le jus de la sauteuse.
    en: Spread over the injera with all the pan juices.
    for_starch: true
