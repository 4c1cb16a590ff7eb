title: {fr: Plantains frits et omelette, en: Fried plantain and eggs}
aliases: [missolè et omelette, dodo and eggs]
summary:
  fr: Plantains bien mûrs dorés à la poêle avec une omelette à la tomate, pour le dimanche matin ou un dîner sans façon.
  en: Very ripe plantains fried golden with a tomato omelette, for Sunday morning or a no-fuss evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: plate, plating: crown, base: omelette, toppings: [plantain, tomato]}
ingredients:
  - 4 ripe_plantain
  - 6 egg
  - 2 tomato
  - 1 onion
  - 1 sprig celery
  - 6 tbsp vegetable_oil
  - salt
steps:
  - fr: Pelez les plantains, coupez-les en tranches obliques et salez-les à peine.
    en: Peel the plantains, cut them into slanting slices and salt very lightly.
  - fr: Faites-les dorer 10 min dans l’huile à feu moyen, en les retournant, puis égouttez-les.
    en: Fry them in the oil for 10 min over medium heat, turning, then drain.
  - fr: Battez les œufs avec les tomates, l’oignon et le céleri hachés menu, et salez.
    en: Beat the eggs with the finely chopped tomatoes, onion and celery, and season.
  - fr: Ne laissez qu’un film de gras dans la poêle, versez les œufs et cuisez 6 min en retournant l’omelette une fois. Partagez-la sur les plantains.
    en: Leave only a film of fat in the pan, pour in the eggs and cook for 6 min, flipping once. Divide over the plantains.
