rice_white:
  questions:
    - Comment cuire le riz ?
    - Temps de cuisson du riz
    - How do I cook white rice?
    - How to make fluffy rice
    - Comment faire un bon riz blanc ?
  fr: Rincez le riz, couvrez-le de 1,5 à 2 fois son volume d’eau salée et portez à ébullition. Cuisez 15 min à couvert à feu très doux sans remuer, puis laissez reposer 10 min.
  en: Rinse the rice, add 1.5 to 2 times its volume of salted water and bring to the boil. Cover and cook on very low heat for 15 min without stirring, then rest it for 10 min.

rice_rinse:
  questions:
    - Faut-il laver le riz ?
    - Should I soak rice?
    - Enlever l’amidon du riz
    - Remove starch from rice
  fr: "Rincez-le à l’eau froide jusqu’à ce qu’elle soit presque claire : sans l’amidon de surface, les grains se détachent. Seul le basmati gagne à tremper, 20 min."
  en: "Rinse it in cold water until the water runs nearly clear: without the surface starch, the grains stay separate. Only basmati gains from a soak, of 20 min."

rice_broken:
  questions:
    - Comment cuire le riz brisé ?
    - Steam broken rice
    - Combien d’eau pour le riz brisé ?
    - Riz à la vapeur
  fr: "Lavez-le bien, précuisez-le 10 à 15 min à la vapeur, puis finissez-le à feu doux dans un volume égal de liquide. Il boit vite : ajoutez l’eau peu à peu."
  en: Wash it well, steam it for 10 to 15 min, then finish it on low heat in an equal volume of liquid. It absorbs fast, so add water a little at a time.

rice_brown:
  questions:
    - Comment cuire le riz complet ?
    - How do I cook brown rice?
    - How much water for brown rice?
    - Combien d’eau pour le riz complet ?
  fr: Comptez 2,5 volumes d’eau pour un de riz et 35 à 45 min à couvert à feu doux, puis 10 min de repos.
  en: Use 2.5 parts water to one of rice and cook it covered on low heat for 35 to 45 min, then rest it for 10 min.

rice_parboil:
  questions:
    - Faut-il précuire le riz ?
    - Do I need to parboil rice?
    - Parboiling rice
    - What does parboil mean?
    - What is parboiling?
  fr: "Précuire, c’est faire bouillir quelques minutes avant la vraie cuisson. Ce n’est pas obligatoire : un bon rinçage suffit pour le riz étuvé. Si vous y tenez, faites-le bouillir 5 min, rincez-le, puis réduisez le liquide de la recette."
  en: "To parboil is to boil for a few minutes before the real cooking. You don’t have to: a good rinse is enough for parboiled rice. If you prefer to, boil it for 5 min, rinse it, then use less liquid in the recipe."

rice_smoky:
  questions:
    - Donner un goût fumé au riz
    - How do I get smoky jollof?
    - Party jollof taste
    - Smoky rice
    - Smoky party flavour
    - Donner le goût fumé
  fr: Grillez les tomates et les poivrons avant de les mixer. À la fin, montez le feu 3 à 5 min, marmite bien fermée, pour que le fond accroche un peu, puis laissez reposer sans ouvrir.
  en: Roast the tomatoes and sweet peppers before blending. At the end, turn up the heat for 3 to 5 min with the pot sealed so the bottom catches and burns slightly, then rest it unopened.

rice_crust:
  questions:
    - Comment faire la croûte de riz ?
    - Réussir le xooñ
    - Crispy rice at the bottom of the pot
  fr: Quand le riz a tout bu, versez un filet d’huile le long des parois et laissez 10 min à feu moyen-doux sans remuer. Arrêtez dès que cela sent le grillé.
  en: Once the rice has absorbed everything, run a little oil down the sides and leave it on medium-low heat for 10 min without stirring. Stop as soon as it smells toasted.

rice_fried:
  questions:
    - Réussir le riz sauté
    - Why is my fried rice soggy?
    - Secret of fried rice
    - Pourquoi du riz de la veille pour le riz sauté ?
  fr: Prenez un riz cuit ferme et refroidi au frigo. Faites-le sauter à feu vif par petites quantités, avec des légumes bien égouttés.
  en: Use firm cooked rice that has been chilled in the fridge. Stir-fry it on high heat in small batches, with well-drained vegetables.

rice_stones:
  questions:
    - Enlever les cailloux du riz
    - Remove stones from beans
    - Trier les lentilles
    - How do I get the stones out?
  fr: "Étalez les grains sur un plateau clair et triez à la main. Agitez-les ensuite dans une bassine d’eau et prélevez-les par le dessus : le sable reste au fond."
  en: "Spread the grains on a pale tray and pick them over. Then swirl them in a bowl of water and lift them off the top: the grit stays at the bottom."

rice_colour:
  questions:
    - Comment avoir un riz bien rouge ?
    - My jollof is not red
    - Jollof colour
    - Riz trop pâle
  fr: Faites frire le concentré de tomate 5 min dans l’huile, jusqu’à ce qu’il fonce, avant de mouiller. Le poivron rouge et le paprika renforcent la couleur.
  en: Fry the tomato paste in the oil for 5 min, until it darkens, before adding liquid. Red sweet pepper and paprika deepen the colour.

couscous_steam:
  questions:
    - Comment cuire le couscous à la vapeur ?
    - Cuire la semoule de couscous
    - How do I get fluffy couscous?
    - Grumeaux dans le couscous
    - Combien de passages à la vapeur ?
  fr: Humectez la graine d’eau salée et d’un peu d’huile. Passez-la 2 ou 3 fois 15 min à la vapeur, en l’égrenant et en la mouillant entre chaque passage.
  en: Moisten the grains with salted water and a little oil. Steam them 2 or 3 times for 15 min, rubbing out lumps and sprinkling with water in between.

couscous_instant:
  questions:
    - Couscous sans couscoussier
    - Couscous without a steamer
    - Couscous au micro-ondes
  fr: Versez 1 volume d’eau bouillante salée sur 1 volume de graine huilée. Couvrez 5 min, puis égrenez à la fourchette.
  en: Pour 1 part boiling salted water over 1 part oiled grains. Cover for 5 min, then fluff with a fork.

fonio_cook:
  questions:
    - Comment cuire le fonio ?
    - How much water for fonio?
    - Temps de cuisson du fonio
    - My fonio is mushy
  fr: Versez 1 volume de fonio précuit, enrobé d’un peu d’huile, dans 2 volumes d’eau bouillante salée. Couvrez, cuisez 2 min à feu doux, laissez gonfler 5 min et égrenez. À la vapeur, il est plus léger encore.
  en: Stir 1 part precooked fonio, coated in a little oil, into 2 parts boiling salted water. Cover, cook gently for 2 min, rest for 5 min and fluff. Steaming makes it lighter still.

fonio_wash:
  questions:
    - Comment laver le fonio ?
    - Sand in my fonio
  fr: "Remuez-le dans beaucoup d’eau et transvasez doucement d’une bassine à l’autre : le sable reste au fond. Recommencez jusqu’à ce qu’il n’y ait plus de dépôt."
  en: "Swirl it in plenty of water and pour it gently from one bowl to another: the sand stays behind. Repeat until nothing settles."

attieke_reheat:
  questions:
    - Comment réchauffer l’attiéké ?
    - Cook frozen attieke
    - Attiéké déshydraté
    - Comment préparer l’attiéké ?
    - Réhydrater l’attiéké sec
  fr: Aspergez-le d’eau, égrenez-le et passez-le 5 à 10 min à la vapeur, ou 2 min à couvert au micro-ondes. S’il est déshydraté, laissez-le d’abord gonfler dans son volume d’eau tiède.
  en: Sprinkle it with water, loosen it and steam it for 5 to 10 min, or microwave it covered for 2 min. If it is dehydrated, first let it swell in an equal volume of warm water.

millet_couscous:
  questions:
    - Comment cuire le couscous de mil ?
    - Steam millet couscous
  fr: Humectez-le, laissez-le gonfler 10 min, puis passez-le 15 min à la vapeur. Une pincée de poudre de feuilles de baobab le rend plus onctueux.
  en: Moisten it, let it swell for 10 min, then steam it for 15 min. A pinch of baobab leaf powder makes it silkier.

millet_whole:
  questions:
    - Comment cuire le mil ?
    - How long to cook sorghum?
    - Temps de cuisson du mil
  fr: Le mil décortiqué cuit en 20 min dans 2 fois son volume d’eau. Le sorgho entier demande une nuit de trempage et environ 50 min dans 3 fois son volume.
  en: Hulled millet cooks in 20 min in 2 times its volume of water. Whole sorghum needs an overnight soak and about 50 min in 3 times its volume.

pasta_cook:
  questions:
    - Comment cuire les pâtes ?
    - How long to boil pasta?
    - Mes pâtes collent
    - Faut-il de l’huile dans l’eau des pâtes ?
  fr: Plongez-les dans beaucoup d’eau bouillante salée, 1 litre pour 100 g, et remuez au début. Goûtez vers 8 min, égouttez et mélangez aussitôt à la sauce.
  en: Drop it into plenty of boiling salted water, 1 litre per 100 g, and stir at the start. Taste at about 8 min, drain and toss with the sauce at once.

samp_cook:
  questions:
    - How do I cook samp?
    - Temps de cuisson du maïs sec
    - How long to cook samp?
    - Samp is still hard
  fr: Faites tremper une nuit, changez l’eau et laissez frémir 2 à 3 h, en rajoutant de l’eau chaude au besoin.
  en: Soak overnight, change the water and simmer for 2 to 3 h, topping up with hot water as needed.

corn_cob:
  questions:
    - Temps de cuisson du maïs
    - How to roast corn
    - Griller le maïs
  fr: Un épi tendre cuit en 10 min à l’eau bouillante, un épi ferme en 30 à 45 min. Sur la braise, tournez-le souvent pendant 15 min.
  en: A tender cob boils in 10 min, a firm one in 30 to 45 min. Over embers, turn it often for 15 min.

eba_make:
  questions:
    - How do I make eba?
    - How much water for garri?
    - Comment préparer le gari ?
  fr: Versez 1 volume de gari en pluie sur environ 1,5 volume d’eau bouillante. Laissez boire 2 min, puis travaillez à la spatule jusqu’à obtenir une pâte lisse.
  en: Sprinkle 1 part gari over about 1.5 parts boiling water. Let it absorb for 2 min, then turn it with a wooden spoon until smooth.

swallow_flour:
  questions:
    - How do I make swallow?
    - Comment faire le foufou avec de la farine ?
    - How much water for swallow?
    - How do I make semo?
  fr: Délayez un tiers de la farine à l’eau froide, versez dans l’eau bouillante et faites épaissir. Ajoutez le reste peu à peu en tournant fort, puis cuisez 10 min à couvert. Comptez 2 à 3 volumes d’eau pour 1 de farine.
  en: Mix a third of the flour with cold water, pour it into boiling water and let it thicken. Add the rest gradually, stirring hard, then cook covered for 10 min. Allow 2 to 3 parts water to 1 of flour.

swallow_no_mortar:
  questions:
    - Foutou sans mortier
    - Pounded yam without a mortar
    - Pound yam in a blender
    - Swallow without a mortar
    - Swallow in a food processor
    - Pound yam in a blender
    - Piler le taro sans mortier
    - Pounded yam in a food processor
  fr: Cuisez les morceaux à l’eau jusqu’à ce qu’ils soient très tendres, puis passez-les encore chauds au robot, par petites quantités, avec un peu d’eau de cuisson. Arrêtez dès que la pâte est lisse et élastique.
  en: Boil the pieces until very tender, then run them through a food processor while hot, in small batches, with a little cooking water. Stop once the dough is smooth and stretchy.

porridge_smooth:
  questions:
    - Grumeaux dans la bouillie
    - Bouillie bien lisse
    - How do I make smooth porridge?
  fr: Délayez toujours la farine à l’eau froide, puis versez-la en filet dans l’eau bouillante en fouettant. S’il y a déjà des grumeaux, passez au tamis ou au mixeur.
  en: Always mix the flour with cold water first, then pour it slowly into boiling water while whisking. If it is already lumpy, sieve or blend it.

maize_ferment:
  questions:
    - Faire fermenter le maïs
    - How do I ferment corn dough?
    - Ferment maize
    - How long to ferment corn dough?
  fr: Trempez les grains 2 jours en changeant l’eau, faites-les moudre, puis gardez la pâte couverte 2 à 3 jours. Elle doit sentir l’aigre franc ; jetez-la si elle moisit ou se colore, et cuisez-la toujours.
  en: Soak the kernels for 2 days, changing the water, mill them, then keep the dough covered for 2 to 3 days. It should smell cleanly sour; discard it if it moulds or discolours, and always cook it.

rice_lid:
  questions:
    - Faut-il couvrir le riz ?
    - Should I stir rice?
  fr: "Couvrez-le bien et ne le remuez pas : c’est la vapeur qui le cuit, et la cuillère casse les grains. Retournez-le une seule fois, vers la fin, s’il cuit en sauce."
  en: "Cover it tightly and don’t stir: steam cooks it, and a spoon breaks the grains. If it is cooking in sauce, turn it over just once, near the end."

gari_soak:
  questions:
    - Comment délayer le gari ?
    - How do I soak garri?
  fr: Couvrez-le d’eau potable bien froide, retirez ce qui flotte, sucrez et mangez aussitôt, avant qu’il ne gonfle. Prenez un gari bien sec, sans odeur de moisi.
  en: Cover it with very cold drinking water, pour off whatever floats, sweeten it and eat at once, before it swells. Use dry gari with no musty smell.

tapioca_cook:
  questions:
    - Comment cuire le tapioca ?
    - How long to cook tapioca?
  fr: Faites-le tremper 30 min, puis cuisez-le 10 à 15 min à feu doux dans 4 fois son volume de liquide, en remuant, jusqu’à ce qu’il soit translucide.
  en: Soak it for 30 min, then simmer it in 4 times its volume of liquid for 10 to 15 min, stirring, until translucent.

rice_microwave:
  questions:
    - Cuire le riz au micro-ondes
    - Cook rice in the microwave
  fr: Mettez 1 volume de riz rincé et 2 volumes d’eau dans un grand plat. Cuisez 10 min à pleine puissance, puis 5 min à couvert, et laissez reposer.
  en: Put 1 measure of rinsed rice and 2 of water in a large dish. Cook for 10 min on full power, then for 5 min covered, and leave to rest.
