filling_dry:
  questions:
    - My meat pie filling is dry
    - Ma farce est trop sèche
    - Samosa filling is dry
  fr: Ajoutez 1 cuillère de farine délayée dans un demi-verre d’eau et laissez frémir 3 min. La farce doit être liée, sans couler. Laissez-la refroidir avant de garnir.
  en: Add 1 spoonful of flour mixed with half a glass of water and simmer for 3 min. The filling should be moist but not runny. Let it cool before using it.

filling_wet:
  questions:
    - Ma farce rend de l’eau
    - My filling is watery
    - Ma pastilla est détrempée
    - Soggy bottom on my pie
    - Ma farce est trop liquide
  fr: Faites réduire la farce à la poêle, puis laissez-la refroidir dans une passoire. Garnissez au dernier moment. Au four, une plaque déjà chaude garde le dessous croustillant.
  en: Cook the filling down in a pan, then let it cool in a sieve. Fill at the last moment. In the oven, a preheated tray keeps the base crisp.

pastry_bursts:
  questions:
    - Les cornes de gazelle éclatent
    - They burst in the oven
    - Kaak qui se fissure
    - My pastries burst
    - Ils se sont ouverts à la cuisson
    - They opened while frying
  fr: La vapeur de la farce cherche une sortie. Garnissez moins, soudez bien et piquez le dessus avec une aiguille. Baissez un peu le four et sortez-les dès qu’ils sont cuits.
  en: Steam from the filling is looking for a way out. Use less filling, seal well and prick the top with a needle. Lower the oven a little and take them out as soon as they are done.

pancakes_tear:
  questions:
    - Mes crêpes se déchirent
    - My pancakes break
    - La première se déchire toujours
    - Flip it without breaking
    - Ma kesra casse quand je la retourne
  fr: Attendez que le dessus soit pris et que les bords se décollent avant de retourner, avec une spatule large ou une assiette. Faites-les plus petites, dans une poêle bien chaude. Une pâte à crêpes trop fragile se renforce avec un peu de farine ou un œuf.
  en: Wait until the top has set and the edges lift before turning, with a wide spatula or a plate. Make them smaller, in a properly hot pan. A pancake batter that is too fragile firms up with a little flour or an egg.

batter_lumps:
  questions:
    - Grumeaux dans ma pâte à crêpes
    - Lumpy cake batter
    - Des crêpes sans grumeaux
  fr: Passez la pâte à travers une passoire en écrasant les grumeaux. La prochaine fois, tamisez la farine et versez le liquide petit à petit, en fouettant depuis le centre.
  en: Push the batter through a sieve, crushing the lumps. Next time, sift the flour and add the liquid gradually, whisking from the centre.

cake_cracked:
  questions:
    - My cake cracked on top
    - Mon gâteau est fissuré
    - It cracked on top like a volcano
    - Mon gâteau se fend
  fr: "Le four était trop chaud ou la pâte trop haute : la croûte a pris avant que le centre ait levé. Le gâteau reste bon ; égalisez-le et retournez-le. La prochaine fois, baissez de 15 °C et cuisez à mi-hauteur."
  en: The oven was too hot or the batter too deep, so the crust set before the middle had risen. The cake is still good; level it and turn it over. Next time, go 15 °C lower and use the middle shelf.

cake_crumbles:
  questions:
    - Mon gâteau s’émiette
    - Gluten free baking crumbles
  fr: Laissez-le refroidir complètement avant de le couper, avec un couteau-scie. La prochaine fois, mettez un peu moins de farine ou un œuf de plus. Sans gluten, 1 cuillère à café de psyllium pour 150 g de farine aide à lier.
  en: Let it cool completely before cutting it with a serrated knife. Next time, use a little less flour or one more egg. In gluten-free baking, 1 teaspoon of psyllium per 150 g of flour helps it bind.

bake_pale:
  questions:
    - Mon pain ne dore pas
    - Le dessus reste pâle
    - Mon four ne dore pas le dessus
    - The top won’t brown
    - My bread is pale
  fr: Montez le plat en haut du four pour les 10 dernières minutes, ou passez-le 1 à 2 min sous le gril sans le quitter des yeux. La prochaine fois, préchauffez bien et badigeonnez de lait ou d’œuf battu.
  en: Move it to the top of the oven for the last 10 minutes, or put it under the grill for 1 to 2 min, watching closely. Next time, preheat well and brush with milk or beaten egg.

biscuits_soft:
  questions:
    - My chin chin is too soft
    - Mes biscuits sont mous
    - Chin chin is not crispy
  fr: "Laissez-les d’abord refroidir à l’air : ils durcissent à ce moment-là. S’ils restent mous, séchez-les 10 min au four à 150 °C. Étalez plus fin la prochaine fois, et ne les enfermez que froids."
  en: Let them cool uncovered first, as that is when they harden. If they stay soft, dry them in the oven at 150 °C for 10 min. Roll thinner next time, and box them only when cold.

biscuits_spread:
  questions:
    - My cookies spread
    - Mes biscuits s’étalent
    - Mes sablés s’étalent au four
  fr: Le beurre était trop mou ou trop abondant. Mettez les biscuits façonnés 30 min au frigo, puis enfournez sur une plaque froide. S’ils s’étalent encore, ajoutez 2 cuillères de farine.
  en: The butter was too soft or there was too much of it. Chill the shaped biscuits for 30 min, then bake them on a cold tray. If they still spread, add 2 spoonfuls of flour.

dough_overproofed:
  questions:
    - Ma pâte a trop levé
    - My bread smells of yeast
    - La pâte sent l’alcool
    - Dough smells of alcohol
    - Dough left longer
    - Trop de levure
    - Too much yeast
  fr: Elle a levé trop longtemps ou contient trop de levure. Chassez l’air, ajoutez un peu de farine et d’eau, puis laissez-la relever 20 à 30 min seulement. Une légère odeur d’alcool part à la cuisson, mais une pâte tachée ou moisie se jette.
  en: It rose for too long or has too much yeast. Knock the air out, work in a little flour and water, then let it rise again for only 20 to 30 min. A slight smell of alcohol cooks off, but discoloured or mouldy dough must be thrown away.

yeast_forgotten:
  questions:
    - J’ai oublié la levure
    - I forgot the yeast
    - Rajouter de la levure
    - Lait bouillant sur la levure
    - Hot water killed the yeast
  fr: Tant que la pâte n’est pas cuite, cela se rattrape. Faites mousser de la levure de boulanger neuve 10 min dans un peu d’eau tiède, incorporez-la et laissez lever. La levure chimique, elle, se tamise sur la pâte juste avant la cuisson.
  en: As long as the dough is uncooked, it can be saved. Let new yeast froth in a little lukewarm water for 10 min, work it in and leave to rise. Baking powder can simply be sifted in just before cooking.

custard_lumps:
  questions:
    - Grumeaux dans ma crème
    - Ma crème pâtissière a un goût d’œuf
    - My custard curdled
    - Réussir la crème pâtissière
  fr: Retirez-la du feu et fouettez fort, puis passez-la au tamis ou au mixeur. La prochaine fois, délayez la fécule à froid, versez le lait chaud peu à peu et remuez sans arrêt à feu doux. C’est un feu trop vif qui donne le goût d’œuf.
  en: Take it off the heat and whisk hard, then sieve or blend it. Next time, mix the starch in cold, add the hot milk gradually and stir constantly on low heat. Too high a heat is what makes it taste eggy.

dessert_not_set:
  questions:
    - Mon flan n’a pas pris
    - Milk tart filling won’t set
    - It refused to set
    - Ma karantika reste liquide
    - Mon flan est liquide
  fr: Au four, prolongez par tranches de 10 min, jusqu’à ce que le centre tremble à peine. Pour une crème à la casserole, ajoutez 1 cuillère à soupe de fécule délayée à froid par 500 ml et faites bouillir 2 min. Elle finit de prendre en refroidissant.
  en: If it is baked, carry on 10 min at a time until the centre barely wobbles. For a stovetop filling, add 1 tablespoon of cornflour mixed with cold water per 500 ml and boil for 2 min. It finishes setting as it cools.

yoghurt_not_set:
  questions:
    - Mon yaourt n’a pas pris
    - My yoghurt did not set
    - Mon yaourt est trop liquide
  fr: Le lait était trop chaud ou a refroidi trop vite, ou le ferment était vieux. S’il est resté comme du lait après une nuit au tiède, jetez-le et recommencez vers 45 °C avec un yaourt neuf. S’il a pris mais reste fluide, égouttez-le dans un linge, au frigo.
  en: The milk was too hot or cooled too fast, or the starter was old. If it is still like milk after a warm night, throw it away and start again at about 45 °C with new yoghurt. If it has set but is thin, strain it through a cloth in the fridge.

caramel_rescue:
  questions:
    - Mon caramel a durci
    - Le sucre est redevenu sable
    - My sugar turned bitter and black
    - Mon caramel a brûlé
    - My caramel crystallised
  fr: Durci ou sableux, il refond à feu doux avec un peu d’eau et quelques gouttes de citron ; ajoutez-les hors du feu, car il éclabousse. Noir et amer, il est perdu. Recommencez sans remuer et arrêtez à la couleur ambrée.
  en: If it is hard or grainy, it melts again on low heat with a little water and a few drops of lemon; add them off the heat, as it spits. If it is black and bitter, it is lost. Start again without stirring and stop at amber.

icing_runny:
  questions:
    - My icing is runny
    - Mon glaçage coule
    - Glaçage trop liquide
    - My buttercream is melting
  fr: Ajoutez du sucre glace tamisé, une cuillerée à la fois. Une crème au beurre se raffermit plutôt 15 min au frigo avant d’être refouettée. Ne glacez qu’un gâteau complètement froid.
  en: Add sifted icing sugar, a spoonful at a time. For buttercream, chill it for 15 min instead and beat it again. Ice a cake only when it is completely cold.

chocolate_seized:
  questions:
    - My chocolate went grainy
    - Mon chocolat fondu a durci
    - My chocolate seized
  fr: "Il a reçu une goutte d’eau ou a trop chauffé. Hors du feu, ajoutez du lait chaud, une cuillerée à la fois, en remuant : il redevient lisse et fera une sauce ou un nappage. Brûlé, il ne se rattrape pas."
  en: "A drop of water got in, or it overheated. Off the heat, stir in hot milk a spoonful at a time: it turns smooth again and will do as a sauce or topping. If it is burnt, it cannot be saved."

not_sweet:
  questions:
    - My fritters are not sweet enough
    - I forgot the sugar
    - J’ai oublié le sucre
    - My cake is not sweet enough
  fr: "Roulez les beignets encore chauds dans du sucre, ou arrosez le gâteau d’un sirop. S’il reste de la pâte crue, sucrez-la une cuillerée à la fois : trop sucrée, elle brunit avant d’être cuite."
  en: "Roll fritters in sugar while they are hot, or spoon syrup over a cake. If there is raw batter left, sweeten it a spoonful at a time: with too much sugar it browns before it is cooked."
