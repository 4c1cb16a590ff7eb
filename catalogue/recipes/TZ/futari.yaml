title: {fr: Futari ya viazi vitamu, en: Futari ya viazi vitamu}
aliases: [futari]
summary:
  fr: Patates douces et haricots au coco, le plat nourrissant que l’on partage au coucher du soleil pendant le ramadan.
  en: Sweet potatoes and beans in coconut, the filling dish shared at sunset in Ramadan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
occasions: [iftar]
keeps: 2
goes_with: [tz-chai-ya-mchaichai]
art: {vessel: enamel, plating: pool, sauce: creamy beige, toppings: [potato yellow, beans crimson]}
ingredients:
  - 1 kg sweet_potato | à chair blanche | white-fleshed
  - 1 onion | émincé | sliced
  - 350 ml water
  - 1 tin tinned_kidney_beans
  - 280 ml coconut_milk
  - 3 cardamom | gousses | pods
  - salt
steps:
  - fr: Pelez les patates douces, coupez-les en bouchées et faites-les bouillir 12 min à couvert avec l’oignon, l’eau et du sel.
    en: Peel the sweet potatoes, cut into bites and boil, covered, for 12 min with the onion, water and salt.
  - fr: Ajoutez les haricots rouges rincés, le lait de coco et la cardamome.
    en: Add the rinsed kidney beans, coconut milk and cardamom.
  - fr: Laissez frémir 9 min en remuant doucement, jusqu’à ce qu’il ne reste qu’une sauce épaisse.
    en: Simmer for 9 min, stirring gently, until only a thick sauce is left.
